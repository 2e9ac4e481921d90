import type {
  BackgroundAdapter,
  WidgetFile,
  WidgetsAdapter,
} from '../../../src/types';
import type { SimulationContext } from './phone-state';

export function simulateWidgets({ state, updateState }: SimulationContext) {
  let writeCount = 0;
  let reloadCount = 0;
  let isWriteFailing = false;

  const adapter: WidgetsAdapter = {
    async writeFile(widgetFileJson) {
      if (isWriteFailing) {
        throw new Error('Injected widget file write failure');
      }
      writeCount += 1;
      updateState({ widgetFileJson });
    },
    async reload() {
      reloadCount += 1;
    },
  };

  const controls = {
    getFileJson: () => state.widgetFileJson,
    getFile: (): WidgetFile | null =>
      JSON.parse(state.widgetFileJson ?? 'null'),
    getWriteCount: () => writeCount,
    getReloadCount: () => reloadCount,
    setWriteFailing(isFailing: boolean) {
      isWriteFailing = isFailing;
    },
  };

  return { adapter, controls };
}

export function simulateBackground() {
  let registeredTask: (() => Promise<void>) | null = null;

  const adapter: BackgroundAdapter = {
    async register(task) {
      registeredTask = task;
    },
  };

  const controls = {
    isRegistered: () => registeredTask !== null,
    async runTask() {
      if (!registeredTask) {
        throw new Error('The app has registered no background task');
      }
      await registeredTask();
    },
  };

  return { adapter, controls };
}

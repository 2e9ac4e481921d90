import type { WidgetFile, WidgetsAdapter } from '../../types';

/** Calls must not overlap. After a rejection, the next call writes again. */
export type WidgetPublisher = (file: WidgetFile) => Promise<void>;

/** The one place that reloads widgets. It skips unchanged content, because iOS rations reloads. */
export function createWidgetPublisher(
  widgets: WidgetsAdapter,
): WidgetPublisher {
  let publishedJson: string | null = null;

  return async file => {
    const json = JSON.stringify(file);
    if (json === publishedJson) {
      return;
    }
    publishedJson = null;
    await widgets.writeFile(json);
    await widgets.reload();
    publishedJson = json;
  };
}

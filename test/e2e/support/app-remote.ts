import type { Frame } from '@playwright/test';
import type { PreviewApp } from '../../../dev/preview-app';
import type { StoreState } from '../../../src/redux';

type AnyFunction = (...args: unknown[]) => unknown;
type ReduxExports = PreviewApp['redux'];
type ArgumentsOf<Value> = Value extends (...args: infer Args) => unknown
  ? Args
  : never;

/** The same shape as `Target`, with every function asynchronous. */
type Remote<Target> = {
  [Key in keyof Target]: Target[Key] extends (
    ...args: infer Args
  ) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : Remote<Target[Key]>;
};

/** Resolves once the first screen is mounted. Nothing has text while the stored state loads. */
export async function waitForApp(frame: Frame): Promise<void> {
  await frame.waitForFunction(
    () =>
      window.previewApp !== undefined &&
      document.getElementById('root')?.textContent,
  );
}

/** Mirrors the browser Phone's controls: `await phone.lifecycle.suspendFor(durationMs)`. */
export async function createPhoneRemote(frame: Frame) {
  const methodNamesByPart = await frame.evaluate(() =>
    Object.entries(window.previewApp!.controls).map(
      ([part, controls]) => [part, Object.keys(controls)] as const,
    ),
  );

  function createMethod(part: string, method: string) {
    return (...args: unknown[]) =>
      frame.evaluate(
        call => {
          const controls = Reflect.get(window.previewApp!.controls, call.part);
          return controls[call.method](...call.args);
        },
        { part, method, args },
      );
  }

  return Object.fromEntries(
    methodNamesByPart.map(([part, methods]) => [
      part,
      Object.fromEntries(
        methods.map(method => [method, createMethod(part, method)]),
      ),
    ]),
  ) as unknown as Remote<PreviewApp['controls']>;
}

export function createStoreRemote(frame: Frame) {
  return {
    /** Dispatches the action creator or thunk that src/redux exports as `name`, and awaits it. */
    dispatch<Name extends keyof ReduxExports>(
      name: Name,
      ...args: ArgumentsOf<ReduxExports[Name]>
    ): Promise<unknown> {
      return frame.evaluate(
        call => {
          const { redux, runtime } = window.previewApp!;
          const createAction = Reflect.get(redux, call.name) as AnyFunction;
          return (runtime.store.dispatch as AnyFunction)(
            createAction(...call.args),
          );
        },
        { name: String(name), args: args as unknown[] },
      );
    },
    getSlice<Name extends keyof StoreState & string>(
      name: Name,
    ): Promise<StoreState[Name]> {
      return frame.evaluate(
        sliceName =>
          Reflect.get(window.previewApp!.runtime.store.getState(), sliceName),
        String(name),
      );
    },
  };
}

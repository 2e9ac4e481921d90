import type * as v from 'valibot';

/** How one slice is stored. */
export interface SliceStorage<State> {
  key: string;
  /** Raise it when the stored shape changes, and convert older versions in `readSlice`. */
  version: number;
  /** An unreadable disposable slice is dropped; any other stops the app from starting. */
  isDisposable: boolean;
  schema: v.GenericSchema<unknown, State>;
}

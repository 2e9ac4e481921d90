import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import type { PhoneState } from '../../test/support/simulated/phone-state';

const STATE_KEY = 'state';
const ENTRY_KEY_PREFIX = 'storage/';

/** A map that also reports each write, with `undefined` for a deletion. */
class WriteThroughMap extends Map<string, string> {
  onWrite?: (key: string, value: string | undefined) => void;

  set(key: string, value: string) {
    this.onWrite?.(key, value);
    return super.set(key, value);
  }

  delete(key: string) {
    this.onWrite?.(key, undefined);
    return super.delete(key);
  }

  clear() {
    [...this.keys()].forEach(key => this.delete(key));
  }
}

/** Loads everything up front, because the app's storage interface is synchronous. */
export async function openPhoneDatabase() {
  const store = createStore('lanward-preview', 'phone');
  const records = new Map(await entries<string, unknown>(store));
  let isClosed = false;

  function writeRecord(key: string, value: unknown) {
    if (!isClosed) {
      void (value === undefined ? del(key, store) : set(key, value, store));
    }
  }

  const storageEntries = new WriteThroughMap(
    [...records]
      .filter(([key]) => key.startsWith(ENTRY_KEY_PREFIX))
      .map(([key, value]) => [
        key.slice(ENTRY_KEY_PREFIX.length),
        String(value),
      ]),
  );
  storageEntries.onWrite = (key, value) =>
    writeRecord(ENTRY_KEY_PREFIX + key, value);

  return {
    savedState: records.get(STATE_KEY) as PhoneState | undefined,
    storageEntries,
    saveState: (state: PhoneState) => writeRecord(STATE_KEY, state),
    /** Ignores later writes, and resolves once the earlier ones are committed. */
    async close() {
      isClosed = true;
      await get(STATE_KEY, store);
    },
    async erase() {
      isClosed = true;
      await clear(store);
    },
  };
}

import { Buffer } from 'buffer';

// The SSH library selects its Node algorithms, which are not bundled, if this is missing.
if (!globalThis.crypto?.subtle) {
  throw new Error('crypto.subtle is missing: the page needs a secure context.');
}

// The SSH library and its dependencies read these globals while they load.
Object.assign(globalThis, { Buffer, global: globalThis, process: undefined });

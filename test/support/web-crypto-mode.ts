// The SSH library uses WebCrypto, as it does on a phone, when `self` exists at import time.
Object.assign(globalThis, { self: globalThis });

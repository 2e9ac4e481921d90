const MMKV_DEFAULT_DIRECTORY = '/data/mmkv';

/** Path of an MMKV file to its entries. */
export const mmkvFiles = new Map();

const createListener = () => ({ remove() {} });

export const cameraSession = {
  configure: jest.fn(async () => [{ configure: async () => {} }]),
  start: jest.fn(),
  stop: jest.fn(),
  addOnErrorListener: jest.fn(createListener),
};

export const objectOutput = { setOnObjectsScannedCallback: jest.fn() };

/** Nitro's native objects, by the name that `createHybridObject` receives. */
export const hybridObjects = {
  MMKVPlatformContext: {
    getBaseDirectory: () => MMKV_DEFAULT_DIRECTORY,
    getAppGroupDirectory: () => undefined,
  },
  MMKVFactory: {
    initializeMMKV() {},
    createMMKV: jest.fn(({ id, path = MMKV_DEFAULT_DIRECTORY }) => {
      const entries = mmkvFiles.get(`${path}/${id}`) ?? new Map();
      mmkvFiles.set(`${path}/${id}`, entries);
      return {
        getString: key => entries.get(key),
        set: (key, value) => entries.set(key, value),
        remove: key => entries.delete(key),
        getAllKeys: () => [...entries.keys()],
        checkContentChanged() {},
      };
    }),
    // As in the library's C++, these two look only in the default directory.
    existsMMKV: id => mmkvFiles.has(`${MMKV_DEFAULT_DIRECTORY}/${id}`),
    deleteMMKV: jest.fn(id =>
      mmkvFiles.delete(`${MMKV_DEFAULT_DIRECTORY}/${id}`),
    ),
  },
  CameraFactory: {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: createListener,
    }),
    createCameraSession: async () => cameraSession,
    createPreviewOutput: () => ({}),
    createObjectOutput: jest.fn(() => objectOutput),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  },
};

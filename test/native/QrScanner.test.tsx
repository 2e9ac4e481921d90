import { act, render, screen } from '@testing-library/react-native';
import QRCode from 'qrcode';
import { QrScanner } from '../../src/services/native/QrScanner';
import { describePlatform } from './support/describe-platform';
import {
  cameraSession,
  hybridObjects,
  objectOutput,
} from './support/fake-hybrid-objects';

const PAIRING_URL =
  'lanward://pair?lan=192.168.1.10%3A7443&mesh=100.87.1.2%3A7443&pin=ebVWLo%2FmVPlAeLES6KmLp5AfhTrmlb7X4OORC60ElmQ%3D&code=48151623';

async function renderScanner() {
  const props = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<QrScanner {...props} />);
  await act(async () => {});
  return props;
}

test('runs the back camera only while mounted', async () => {
  await renderScanner();
  expect(cameraSession.configure.mock.lastCall[0]).toMatchObject([
    { input: 'back' },
  ]);
  expect(cameraSession.start).toHaveBeenCalledTimes(1);
  cameraSession.stop.mockClear();

  screen.unmount();

  expect(cameraSession.stop).toHaveBeenCalledTimes(1);
});

test('keeps the capture session when its callbacks change', async () => {
  await renderScanner();

  screen.rerender(<QrScanner onScan={jest.fn()} onUnavailable={jest.fn()} />);

  expect(cameraSession.configure).toHaveBeenCalledTimes(1);
});

test('reports a phone without a back camera', async () => {
  cameraSession.configure.mockRejectedValueOnce(new Error('No back camera'));

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('reports a capture session that fails later', async () => {
  const { onUnavailable } = await renderScanner();
  const [emitError] = cameraSession.addOnErrorListener.mock.lastCall;

  emitError(new Error('Camera is disabled'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  test('reports only objects that hold text', async () => {
    const { onScan } = await renderScanner();
    const [emitObjects] =
      objectOutput.setOnObjectsScannedCallback.mock.lastCall;

    emitObjects([]);
    emitObjects([{ type: 'qr', value: undefined }]);
    emitObjects([{ type: 'qr', value: PAIRING_URL }]);

    expect(onScan.mock.calls).toEqual([[PAIRING_URL]]);
  });
});

describePlatform('android', () => {
  const undisposedImages = new Set();

  /** White RGBA pixels, with the pairing code across the middle half of the width. */
  function drawPairingCode(width, height) {
    const { modules } = QRCode.create(PAIRING_URL);
    const pixels = new Uint32Array(width * height).fill(0xffffffff);
    const codeSize = width / 2;
    const offset = width / 4;
    const toModuleIndex = pixel =>
      Math.floor((pixel * modules.size) / codeSize);
    for (let y = 0; y < codeSize; y++) {
      for (let x = 0; x < codeSize; x++) {
        if (modules.get(toModuleIndex(y), toModuleIndex(x))) {
          pixels[(offset + y) * width + offset + x] = 0xff000000;
        }
      }
    }
    return { buffer: pixels.buffer, width, height, pixelFormat: 'RGBA' };
  }

  function createImage(width, height) {
    const image = {
      width,
      height,
      resizeAsync: async (newWidth, newHeight) =>
        createImage(newWidth, newHeight),
      toRawPixelDataAsync: async () => drawPairingCode(width, height),
      dispose: () => undisposedImages.delete(image),
    };
    undisposedImages.add(image);
    return image;
  }

  // Nitro passes a function to a native view as `{ f }`.
  function callViewProp(name, ...args) {
    act(() => screen.root.props[name].f(...args));
  }

  async function startPreview() {
    const { onScan } = await renderScanner();
    const takeSnapshot = jest.fn(async () => createImage(1080, 1440));
    callViewProp('hybridRef', { takeSnapshot });
    callViewProp('onPreviewStarted');
    return { onScan, takeSnapshot };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('decodes a snapshot of the preview, without an object output', async () => {
    const { onScan } = await startPreview();

    await jest.runOnlyPendingTimersAsync();

    expect(onScan.mock.calls).toEqual([[PAIRING_URL]]);
    expect(
      hybridObjects.CameraFactory.createObjectOutput,
    ).not.toHaveBeenCalled();
  });

  test('releases every bitmap', async () => {
    const { takeSnapshot } = await startPreview();

    await jest.runOnlyPendingTimersAsync();

    expect(takeSnapshot).toHaveBeenCalledTimes(1);
    expect(undisposedImages.size).toBe(0);
  });

  test('continues after a snapshot fails', async () => {
    const { onScan, takeSnapshot } = await startPreview();
    takeSnapshot.mockRejectedValueOnce(
      new Error("Cannot take snapshot - PreviewView isn't ready yet!"),
    );

    await jest.runOnlyPendingTimersAsync();
    await jest.runOnlyPendingTimersAsync();

    expect(onScan).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the preview stops', () => callViewProp('onPreviewStopped')],
    ['unmounting', () => screen.unmount()],
  ])('takes no snapshot after %s', async (_name, stop) => {
    const { takeSnapshot } = await startPreview();

    stop();
    await jest.runOnlyPendingTimersAsync();

    expect(takeSnapshot).not.toHaveBeenCalled();
  });
});

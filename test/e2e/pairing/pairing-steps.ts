import { expect } from '../support';
import { getButton } from '../tools/tool-steps';

export { getButton, getVisibleText } from '../tools/tool-steps';

/** Opens Pairing on a fresh install that may use the camera. */
export async function openPairing(page, openApp, phone = {}) {
  const app = await openApp({
    phone: { permissions: { camera: 'granted' }, ...phone },
  });
  await getButton(page, 'Pair with desktop').click();
  return app;
}

export function countPairingRequests(app) {
  return app.desktop.requests.filter(({ path }) => path === '/pair').length;
}

export async function expectPaired(page, app) {
  await expect(getButton(page, /^mill-nas, Warning/)).toBeVisible();
  expect((await app.getSlice('pairings')).hosts).toMatchObject([
    { id: 'studio-mac' },
  ]);
}

import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createRuntime } from '../src/redux';
import { createBrowserPhone } from './browser-phone/browser-phone';
import { emulateFontScale } from './browser-phone/font-scale';
import { NotificationBanner } from './browser-phone/NotificationBanner';
import { forwardTerminalKeys } from './browser-phone/terminal-keys';
import { createLocalPushChannel } from './local-push-channel';
import { createPreviewApp } from './preview-app';
import { createPreviewClient } from './preview-client';

async function launchApp() {
  const client = await createPreviewClient();
  const [browserPhone, { desktops }] = await Promise.all([
    createBrowserPhone(client),
    client.fetchStatus(),
    // A phone has its bundled fonts before the first frame.
    ...[...document.fonts].map(font => font.load()),
  ]);
  const pushChannel = createLocalPushChannel(browserPhone.phone);
  const runtime = createRuntime({ phone: browserPhone.phone, pushChannel });
  pushChannel.connectStore(runtime.store);
  forwardTerminalKeys(runtime.services.i18n);
  const previewApp = createPreviewApp(browserPhone, runtime);

  emulateFontScale();
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { runtime },
  });
  createRoot(document.getElementById('notifications')!).render(
    <NotificationBanner browserPhone={browserPhone} />,
  );

  await previewApp.waitForStartup();
  if (desktops[0]) {
    await previewApp.renewPairing(desktops[0]).catch(console.warn);
  }
  window.previewApp = previewApp;
}

void launchApp();

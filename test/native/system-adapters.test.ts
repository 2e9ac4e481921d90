import { Platform } from 'react-native';
import { createNativePhone } from '../../src/services/native';
import { createLinksAdapter } from '../../src/services/native/links-adapter';
import { describePlatform } from './support/describe-platform';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent } from './support/native-events';

const phone = createNativePhone();

test('names the platform', () => {
  expect(phone.platform).toBe(Platform.OS);
});

describe('device', () => {
  test('reads the name, the languages in order, and the clock format', () => {
    nativeModules.RNLocalize.getLocales.mockReturnValueOnce([
      { languageCode: 'es', countryCode: 'MX', languageTag: 'es-MX' },
      { languageCode: 'en', countryCode: 'US', languageTag: 'en-US' },
    ]);
    nativeModules.RNLocalize.uses24HourClock.mockReturnValueOnce(false);

    expect(phone.device.getName()).toBe('Test phone');
    expect(phone.device.getLanguageTags()).toEqual(['es-MX', 'en-US']);
    expect(phone.device.uses24HourClock()).toBe(false);
  });

  test("takes random bytes from the system's generator", () => {
    nativeModules.RNGetRandomValues.getRandomBase64.mockReturnValueOnce('AP+A');

    expect([...phone.device.getRandomBytes(3)]).toEqual([0, 255, 128]);
  });
});

describe('clock', () => {
  test('takes elapsed time from the native clock that counts sleep', () => {
    nativeModules.LanwardNative.getElapsedMs.mockReturnValueOnce(360_000);

    expect(phone.clock.getElapsedMs()).toBe(360_000);
  });
});

describe('lifecycle', () => {
  const emitAppState = state =>
    emitNativeEvent('appStateDidChange', { app_state: state });

  test.each([
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
    ['active', 'active'],
  ])('reports %s as %s', (nativeState, expected) => {
    const onChange = jest.fn();
    phone.lifecycle.subscribe(onChange);

    emitAppState(nativeState);

    expect(onChange.mock.calls).toEqual([[expected]]);
    expect(phone.lifecycle.getState()).toBe(expected);
  });

  test('reports nothing after unsubscribing', () => {
    const onChange = jest.fn();
    const unsubscribe = phone.lifecycle.subscribe(onChange);

    unsubscribe();
    emitAppState('background');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('links', () => {
  const { getInitialURL, openURL, sendIntent } = Platform.select({
    ios: nativeModules.LinkingManager,
    android: nativeModules.IntentAndroid,
  });

  test('reads the URL that launched the app', async () => {
    getInitialURL.mockResolvedValueOnce('lanward://fleet');

    expect(await phone.links.getInitialUrl()).toBe('lanward://fleet');
  });

  test('reports incoming URLs until unsubscribed', () => {
    const onUrl = jest.fn();
    const unsubscribe = phone.links.subscribe(onUrl);

    emitNativeEvent('url', { url: 'lanward://fleet' });
    unsubscribe();
    emitNativeEvent('url', { url: 'lanward://incidents' });

    expect(onUrl.mock.calls).toEqual([['lanward://fleet']]);
  });

  test('delivers a URL that precedes the first subscriber, once', () => {
    const links = createLinksAdapter();
    const onUrl = jest.fn();
    emitNativeEvent('url', { url: 'lanward://incidents' });

    const unsubscribe = links.subscribe(onUrl);
    unsubscribe();
    links.subscribe(onUrl);

    expect(onUrl.mock.calls).toEqual([['lanward://incidents']]);
  });

  test('rejects a URL that no app handles', async () => {
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(phone.links.openUrl('shortcuts://')).rejects.toThrow(
      'Unable to open URL',
    );
  });

  describePlatform('android', () => {
    test('opens the VPN settings', async () => {
      await phone.links.openVpnSettings();

      expect(sendIntent.mock.lastCall[0]).toBe('android.settings.VPN_SETTINGS');
    });
  });
});

describe('haptics', () => {
  test.each([
    ['selection', 'selection'],
    ['success', 'notificationSuccess'],
    ['error', 'notificationError'],
  ])("plays %s as %s, subject to the system's setting", (effect, type) => {
    phone.haptics.play(effect);

    expect(nativeModules.RNHapticFeedback.trigger.mock.calls).toMatchObject([
      [type, { ignoreAndroidSystemSettings: false }],
    ]);
  });
});

describe('clipboard', () => {
  const { getString, setString } = nativeModules.RNCClipboard;

  test('reads text unchanged', async () => {
    getString.mockResolvedValueOnce(' key\r\n');

    expect(await phone.clipboard.readText()).toBe(' key\r\n');
  });

  test('writes text', () => {
    phone.clipboard.writeText('10.0.0.5');

    expect(setString).toHaveBeenCalledWith('10.0.0.5');
  });
});

describe('sharing', () => {
  test("passes the text to the system's share sheet", async () => {
    const showShareSheet = Platform.select({
      ios: nativeModules.ActionSheetManager.showShareActionSheetWithOptions,
      android: nativeModules.ShareModule.share,
    });

    await phone.sharing.shareText('22 open');

    expect(showShareSheet.mock.lastCall[0].message).toBe('22 open');
  });
});

describe('screen', () => {
  test('fades the splash out', () => {
    phone.screen.hideSplash();

    expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
  });

  test.each([true, false])('sets the app switcher cover to %s', isEnabled => {
    phone.screen.setSwitcherCoverEnabled(isEnabled);

    expect(
      nativeModules.LanwardNative.setSwitcherCoverEnabled,
    ).toHaveBeenCalledWith(isEnabled);
  });
});

import { AndroidImportance, AndroidVisibility } from '@notifee/react-native';
import { createNotificationsAdapter } from '../../src/services/native/notifications-adapter';
import { describePlatform } from './support/describe-platform';
import { nativeModules } from './support/fake-native-modules';

const { NotifeeApiModule } = nativeModules;

const ALERT = {
  id: 'outage-1',
  channel: 'critical',
  title: 'R&D <b>',
  body: 'Disk <5%\n<a href="x">free</a>',
  url: 'lanward://incident/1',
};

const notifications = createNotificationsAdapter();

async function showNotification(overrides = {}) {
  await notifications.show({ ...ALERT, ...overrides });
  return NotifeeApiModule.displayNotification.mock.lastCall[0];
}

function setDisplayedIds(ids) {
  NotifeeApiModule.getDisplayedNotifications.mockResolvedValueOnce(
    ids.map(id => ({ id, notification: { id } })),
  );
}

test('schedules without an exact alarm', async () => {
  const timestamp = Date.now() + 60_000;

  await notifications.schedule(ALERT, timestamp);

  const [notification, trigger] =
    NotifeeApiModule.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({
    id: ALERT.id,
    data: { url: ALERT.url },
  });
  expect(trigger.timestamp).toBe(timestamp);
  expect(trigger.alarmManager).toBeUndefined();
});

test('lists each displayed or scheduled id once', async () => {
  setDisplayedIds(['a', 'b']);
  NotifeeApiModule.getTriggerNotificationIds.mockResolvedValueOnce(['b', 'c']);

  expect(await notifications.listIds()).toEqual(['a', 'b', 'c']);
});

test('shows a notification with an empty body', async () => {
  expect(await showNotification({ body: '' })).toMatchObject({ id: ALERT.id });
});

describePlatform('android', () => {
  test('escapes markup in the title and the body', async () => {
    const body = 'Disk &lt;5%<br>&lt;a href="x"&gt;free&lt;/a&gt;';

    expect(await showNotification()).toMatchObject({
      title: 'R&amp;D &lt;b&gt;',
      body,
      android: { style: { text: body } },
    });
  });

  test('posts a private notification that sounds once and opens the app', async () => {
    const { android } = await showNotification();

    expect(android).toMatchObject({
      channelId: 'critical',
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      onlyAlertOnce: true,
      pressAction: { launchActivity: 'default' },
    });
  });

  test('gives a sound to every channel but the silent one', async () => {
    await notifications.configureChannels({
      critical: 'Crítica',
      warning: 'Aviso',
      info: 'Información',
      silent: 'Silenciosa',
    });

    const [channels] = NotifeeApiModule.createChannels.mock.lastCall;
    expect(
      channels.map(({ id, name, importance, sound }) => [
        id,
        name,
        importance,
        sound,
      ]),
    ).toEqual([
      ['critical', 'Crítica', AndroidImportance.HIGH, 'default'],
      ['warning', 'Aviso', AndroidImportance.DEFAULT, 'default'],
      ['info', 'Información', AndroidImportance.DEFAULT, 'default'],
      ['silent', 'Silenciosa', AndroidImportance.LOW, undefined],
    ]);
  });

  test('cancels by a list of one id', async () => {
    await notifications.cancel('a');

    expect(
      NotifeeApiModule.cancelAllNotificationsWithIds.mock.lastCall[0],
    ).toEqual(['a']);
  });
});

describePlatform('ios', () => {
  test('leaves the title and the body unescaped', async () => {
    expect(await showNotification()).toMatchObject({
      title: ALERT.title,
      body: ALERT.body,
    });
  });

  test.each([
    ['critical', 'default', 'timeSensitive'],
    ['warning', 'default', 'active'],
    ['silent', undefined, 'active'],
  ])(
    'posts a %s notification with sound %s at level %s',
    async (channel, sound, level) => {
      const { ios } = await showNotification({ channel });

      expect([ios.sound, ios.interruptionLevel]).toEqual([sound, level]);
    },
  );

  test('replaces a displayed notification without a sound', async () => {
    setDisplayedIds([ALERT.id]);

    const { ios } = await showNotification();

    expect(ios.sound).toBeUndefined();
  });

  test('cancels by id', async () => {
    await notifications.cancel('a');

    expect(NotifeeApiModule.cancelNotification).toHaveBeenCalledWith('a');
  });
});

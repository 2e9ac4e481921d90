import { Card, Facts } from './controls';
import type { PhonePanelProps } from './usePanel';

export function ActivityCard({ app: { state, controls } }: PhonePanelProps) {
  const openedTargets = [
    ...controls.links.listOpenedUrls(),
    ...Array(controls.permissions.getSettingsOpenCount()).fill(
      'System settings',
    ),
    ...Array(controls.links.getVpnSettingsOpenCount()).fill('VPN settings'),
  ];

  function pressNotification(id: string) {
    controls.lifecycle.setState('active');
    controls.notifications.press(id);
  }

  return (
    <>
      <Card title="Notification centre">
        {state.displayedNotifications.length === 0 && (
          <p className="hint">No notifications.</p>
        )}
        <div className="notifications">
          {state.displayedNotifications
            .toReversed()
            .map(({ id, title, body }) => (
              <button key={id} onClick={() => pressNotification(id)}>
                <strong>{title}</strong>
                <small>{body}</small>
              </button>
            ))}
        </div>
        {state.scheduledNotifications.map(({ notification, wallTimeMs }) => (
          <p key={notification.id} className="hint">
            Scheduled for {new Date(wallTimeMs).toLocaleString('en-GB')}:{' '}
            {notification.title}
          </p>
        ))}
      </Card>
      <Card title="Sent out of the app">
        <Facts
          facts={{
            Opened: openedTargets.join('\n') || 'Nothing',
            'Last shared':
              controls.sharing.listSharedTexts().at(-1) ?? 'Nothing',
            Clipboard: state.clipboardText || 'Empty',
          }}
        />
      </Card>
    </>
  );
}

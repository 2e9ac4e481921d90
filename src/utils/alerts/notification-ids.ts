import type { PairedHost } from '../../types';

/** `named` text can name a client, node or desktop; `redacted` text cannot. */
type Visibility = 'named' | 'redacted';

type NotificationKind = 'alert' | 'reminder';

/**
 * An id tells whose notification it is and what it reveals. So the phone's own list is enough to
 * clean up after an unpair or App Lock, even if the app was killed in between.
 */
export function formatNotificationId(
  kind: NotificationKind,
  host: PairedHost,
  isRedacted: boolean,
  key: string,
): string {
  const visibility: Visibility = isRedacted ? 'redacted' : 'named';
  return `${kind}/${host.deviceKeyId}/${visibility}/${key}`;
}

export function isHostNotificationId(
  id: string,
  kind: NotificationKind,
  host: PairedHost,
): boolean {
  return id.startsWith(`${kind}/${host.deviceKeyId}/`);
}

/** Whether the notification's pairing has ended, or its text must now be redacted. */
export function isObsoleteNotificationId(
  id: string,
  activeHosts: readonly PairedHost[],
  isRedacted: boolean,
): boolean {
  const [, deviceKeyId, visibility] = id.split('/');
  if (deviceKeyId === undefined) {
    return false;
  }
  return (
    !activeHosts.some(host => host.deviceKeyId === deviceKeyId) ||
    (isRedacted && visibility === 'named')
  );
}

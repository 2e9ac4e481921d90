import { useEffect, useState } from 'react';
import type { LocalNotification } from '../../src/types';
import type { BrowserPhone } from './browser-phone';

// About as long as iOS shows a banner.
const BANNER_DURATION_MS = 5000;

// A scheduled notification falls due without any state change.
const SCHEDULE_POLL_INTERVAL_MS = 1000;

/** Shows the newest notification. The `silent` channel gets no banner, as on a phone. */
export function NotificationBanner({
  browserPhone,
}: {
  browserPhone: BrowserPhone;
}) {
  const { notifications } = browserPhone.controls;
  const [newest, setNewest] = useState<LocalNotification>();
  const [expired, setExpired] = useState<LocalNotification>();

  useEffect(() => {
    function updateNewest() {
      const candidate = notifications
        .listHistory()
        .findLast(({ channel }) => channel !== 'silent');
      setNewest(
        notifications
          .listDisplayed()
          .find(displayed => displayed === candidate),
      );
    }
    const pollTimer = setInterval(updateNewest, SCHEDULE_POLL_INTERVAL_MS);
    const unsubscribe = browserPhone.subscribe(() =>
      queueMicrotask(updateNewest),
    );
    return () => {
      clearInterval(pollTimer);
      unsubscribe();
    };
  }, [browserPhone, notifications]);

  useEffect(() => {
    const expiryTimer = setTimeout(
      () => setExpired(newest),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(expiryTimer);
  }, [newest]);

  if (!newest || newest === expired) {
    return null;
  }
  return (
    <button
      type="button"
      className="notification-banner"
      aria-label={`Notification: ${newest.title}`}
      onClick={() => {
        browserPhone.controls.lifecycle.setState('active');
        notifications.press(newest.id);
      }}
    >
      {/* Drawn by CSS, so that a text search of the page finds only the app's own text. */}
      <strong data-text={newest.title} />
      <span data-text={newest.body} />
    </button>
  );
}

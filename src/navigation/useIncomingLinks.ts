import { useEffect, useEffectEvent, useState } from 'react';
import { usePhone, useStoreDispatch, useStoreSelector } from '../hooks';
import { acceptAppLink, selectIsForeground, selectIsReady } from '../redux';
import { parseAppLink, type AppLink } from '../utils';

interface IncomingLink {
  link: AppLink;
  url: string;
}

/**
 * Calls `onLink` once for each valid link from a widget, a notification or another app.
 * A link waits for the stored state and the foreground, since both decide whether the app is locked.
 */
export function useIncomingLinks(
  onLink: (link: AppLink, url: string) => void,
): void {
  const { links, notifications } = usePhone();
  const dispatch = useStoreDispatch();
  const isLockStateKnown = useStoreSelector(
    state => selectIsReady(state) && selectIsForeground(state),
  );
  const [pending, setPending] = useState<IncomingLink | null>(null);
  const reportLink = useEffectEvent(onLink);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const link = url && parseAppLink(url);
      if (link) {
        setPending({ link, url });
      }
    }

    void links.getInitialUrl().then(receiveUrl);
    const subscriptions = [
      links.subscribe(receiveUrl),
      notifications.subscribeToPress(receiveUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, notifications]);

  useEffect(() => {
    if (pending && isLockStateKnown) {
      setPending(null);
      if (dispatch(acceptAppLink(pending.link))) {
        reportLink(pending.link, pending.url);
      }
    }
  }, [dispatch, isLockStateKnown, pending]);
}

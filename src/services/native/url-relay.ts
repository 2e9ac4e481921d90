import type { Unsubscribe } from '../../types';

interface UrlRelay {
  publish(url: string): void;
  subscribe(onUrl: (url: string) => void): Unsubscribe;
}

/** Holds the last URL until there is a subscriber, because a tap can precede the first render. */
export function createUrlRelay(): UrlRelay {
  const subscribers = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  function publish(url: string) {
    pendingUrl = subscribers.size === 0 ? url : null;
    subscribers.forEach(subscriber => subscriber(url));
  }

  return {
    publish,
    subscribe(onUrl) {
      subscribers.add(onUrl);
      if (pendingUrl !== null) {
        publish(pendingUrl);
      }
      return () => {
        subscribers.delete(onUrl);
      };
    },
  };
}

import type { PinnedTransport } from '../../types';
import { DesktopError, subscribeToAbort } from '../../utils';

interface Lease {
  pin: string;
  isGranted: boolean;
  grant(): void;
}

export interface PinLeases {
  /**
   * Resolves once `pin` is the transport's only pin for `hostName`, and keeps it so until
   * `signal` aborts. Rejects if `signal` aborts first.
   */
  acquire(hostName: string, pin: string, signal: AbortSignal): Promise<void>;
}

/**
 * The transport holds one pin per host name for the whole app. Desktops that share a host name
 * therefore take turns, in request order; requests with the same pin run concurrently.
 */
export function createPinLeases(transport: PinnedTransport): PinLeases {
  const queueByHostName = new Map<string, Lease[]>();
  const pinByHostName = new Map<string, string>();
  let lastUpdate: Promise<void> = Promise.resolve();
  let didLastUpdateFail = false;

  function applyPin(hostName: string, pin: string): Promise<void> {
    if (pinByHostName.get(hostName) !== pin || didLastUpdateFail) {
      pinByHostName.set(hostName, pin);
      didLastUpdateFail = false;
      const setPins = () =>
        transport.setPins(Object.fromEntries(pinByHostName));
      lastUpdate = lastUpdate.then(setPins, setPins);
      lastUpdate.catch(() => {
        didLastUpdateFail = true;
      });
    }
    return lastUpdate;
  }

  function setQueue(hostName: string, queue: Lease[]) {
    queueByHostName.set(hostName, queue);
    for (const lease of queue) {
      if (lease.pin !== queue[0]?.pin) {
        return;
      }
      if (!lease.isGranted) {
        lease.isGranted = true;
        lease.grant();
      }
    }
  }

  return {
    acquire: (hostName, pin, signal) =>
      new Promise((resolve, reject) => {
        const getQueue = () => queueByHostName.get(hostName) ?? [];
        const lease: Lease = {
          pin,
          isGranted: false,
          grant: () => applyPin(hostName, pin).then(resolve, reject),
        };
        setQueue(hostName, [...getQueue(), lease]);
        subscribeToAbort(signal, () => {
          setQueue(
            hostName,
            getQueue().filter(queued => queued !== lease),
          );
          reject(new DesktopError('unreachable'));
        });
      }),
  };
}

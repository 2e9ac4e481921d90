import pMap from 'p-map';
import { DISCOVERY_TYPES, MAX_DISCOVERED_SERVICES } from '../../constants';
import type {
  DiscoveredService,
  DiscoveryReport,
  Phone,
  ResolvedService,
  Unsubscribe,
} from '../../types';
import {
  getServiceKey,
  sanitizeService,
  subscribeToAbort,
  waitForDelay,
} from '../../utils';
import type { ScanTask } from './scan-runner-service';

// Android allows an app ten requests, and resolving needs some of them.
const ANDROID_BROWSE_CONCURRENCY = 5;
// Covers a second query: a responder that has just answered ignores the first (RFC 6762, section 6).
const MIN_BROWSE_MS = 2500;
// Android resolves one service at a time, so browses stay open while new services arrive.
const IDLE_TIMEOUT_MS = 1000;
const MAX_BROWSE_MS = 10_000;
const PROGRESS_INTERVAL_MS = 250;

export interface DiscoveryProgress {
  report: DiscoveryReport;
  /** From 0 to 1. */
  fraction: number;
  isDenied: boolean;
}

export function createDiscoveryScan({
  clock,
  discovery,
  platform,
}: Pick<
  Phone,
  'clock' | 'discovery' | 'platform'
>): ScanTask<DiscoveryProgress> {
  const servicesByKey = new Map<string, DiscoveredService>();
  const fractionByType = new Map<string, number>();
  const finishedTypes = new Set<string>();
  const failedTypes = new Set<string>();
  const activeBrowses = new Set<Unsubscribe>();
  let lastFoundAtMs = -Infinity;
  let isTruncated = false;
  let isDenied = false;

  function addService(type: string, resolved: ResolvedService) {
    const service = sanitizeService(type, resolved);
    const key = getServiceKey(service);
    if (servicesByKey.has(key)) {
      servicesByKey.set(key, service);
    } else if (servicesByKey.size < MAX_DISCOVERED_SERVICES) {
      servicesByKey.set(key, service);
      lastFoundAtMs = clock.getElapsedMs();
    } else {
      isTruncated = true;
    }
  }

  function isBrowseFinished(type: string, startedAtMs: number): boolean {
    const deadlineMs = Math.min(
      Math.max(startedAtMs + MIN_BROWSE_MS, lastFoundAtMs + IDLE_TIMEOUT_MS),
      startedAtMs + MAX_BROWSE_MS,
    );
    return (
      isDenied || failedTypes.has(type) || clock.getElapsedMs() >= deadlineMs
    );
  }

  async function browseType(
    type: string,
    signal: AbortSignal,
    onProgress: () => void,
  ) {
    if (signal.aborted || isDenied) {
      return;
    }
    const startedAtMs = clock.getElapsedMs();
    const stopBrowse = discovery.browse(type, {
      onService(service) {
        addService(type, service);
        onProgress();
      },
      onError(reason) {
        failedTypes.add(type);
        isDenied ||= reason === 'denied';
      },
    });
    activeBrowses.add(stopBrowse);
    while (!isBrowseFinished(type, startedAtMs)) {
      await waitForDelay(PROGRESS_INTERVAL_MS);
      if (signal.aborted) {
        return;
      }
      fractionByType.set(
        type,
        Math.min((clock.getElapsedMs() - startedAtMs) / MIN_BROWSE_MS, 1),
      );
      onProgress();
    }
    activeBrowses.delete(stopBrowse);
    stopBrowse();
    fractionByType.set(type, 1);
    finishedTypes.add(type);
  }

  return {
    getResult: () => ({
      report: {
        services: [...servicesByKey.values()],
        searchedTypes: DISCOVERY_TYPES.filter(
          type => finishedTypes.has(type) && !failedTypes.has(type),
        ),
        failedTypes: DISCOVERY_TYPES.filter(type => failedTypes.has(type)),
        isTruncated,
      },
      fraction:
        [...fractionByType.values()].reduce(
          (sum, fraction) => sum + fraction,
          0,
        ) / DISCOVERY_TYPES.length,
      isDenied,
    }),
    async run(signal, onProgress) {
      subscribeToAbort(signal, () =>
        activeBrowses.forEach(stopBrowse => stopBrowse()),
      );
      await pMap(
        DISCOVERY_TYPES,
        type => browseType(type, signal, onProgress),
        {
          concurrency:
            platform === 'android' ? ANDROID_BROWSE_CONCURRENCY : Infinity,
        },
      );
    },
  };
}

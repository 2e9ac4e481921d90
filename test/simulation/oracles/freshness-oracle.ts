import { selectDesktopBlock, selectIsFresh } from '../../../src/redux';
import type { DesktopCache, WidgetCard, WidgetFile } from '../../../src/types';
import { HOUR_MS, MINUTE_MS } from '../../desktop/time';
import type { World } from '../world/create-world';
import {
  indexStatuses,
  NODE_IDS,
  type SimulatedDesktop,
} from '../world/simulated-desktop';

// The documented 75 s, plus one 5 s tick of the app's clock.
const MAX_FRESH_AGE_MS = 80_000;
// The documented hour, plus the clock skew that a desktop accepts.
const MAX_WIDGET_AGE_MS = HOUR_MS + MINUTE_MS;

interface Assessment {
  cache: DesktopCache;
  snapshotCount: number;
  /** The cached row, or absence of a row, that stopped being true first. */
  stalestRow: { key: string; trueUntilMs: number };
}

function findStalestRow({ snapshots }: SimulatedDesktop, cache: DesktopCache) {
  const shownStatuses = indexStatuses({
    nodes: cache.nodes.rows,
    incidents: cache.incidents.rows,
    power: cache.power.rows,
  });
  const currentKeys = snapshots.at(-1)?.statusByRowKey.keys() ?? [];
  let stalestRow = { key: '', trueUntilMs: Infinity };
  for (const key of new Set([...shownStatuses.keys(), ...currentKeys])) {
    const trueUntilMs =
      snapshots.findLast(
        ({ statusByRowKey }) =>
          statusByRowKey.get(key) === shownStatuses.get(key),
      )?.endedAtMs ?? 0;
    if (trueUntilMs < stalestRow.trueUntilMs) {
      stalestRow = { key, trueUntilMs };
    }
  }
  return stalestRow;
}

function countNodesOkSince({ snapshots }: SimulatedDesktop, sinceMs: number) {
  return NODE_IDS.filter(id =>
    snapshots.some(
      ({ statusByRowKey, endedAtMs }) =>
        endedAtMs >= sinceMs &&
        statusByRowKey.get(`nodes/${id}`)?.startsWith('ok'),
    ),
  ).length;
}

export function getOkCount({ figures }: WidgetCard): number {
  return Number(figures.find(({ label }) => label === 'OK')?.value);
}

export function startFreshnessOracle({ context, desktops, device }: World) {
  const assessmentByDesktop = new Map<SimulatedDesktop, Assessment>();

  function checkNodesNeverRevert(previous: DesktopCache, next: DesktopCache) {
    for (const { id, updatedAt } of next.nodes.rows) {
      const previousNode = previous.nodes.rows.find(node => node.id === id);
      if (String(updatedAt) < (previousNode?.updatedAt ?? '')) {
        context.reportViolation(
          'freshness',
          `Node ${id} reverted from its row of ${previousNode?.updatedAt} to that of ${updatedAt}`,
        );
      }
    }
  }

  function assessCache(desktop: SimulatedDesktop, cache: DesktopCache) {
    const previous = assessmentByDesktop.get(desktop);
    const snapshotCount = desktop.snapshots.length;
    if (previous?.cache === cache && previous.snapshotCount === snapshotCount) {
      return previous;
    }
    checkNodesNeverRevert(previous?.cache ?? cache, cache);
    const stalestRow = findStalestRow(desktop, cache);
    const assessment = { cache, snapshotCount, stalestRow };
    assessmentByDesktop.set(desktop, assessment);
    return assessment;
  }

  /**
   * Exemption: `staleAtMs` is compared with true time. A widget has only the wall clock, so it
   * cannot detect that the user has set it back since the file was written.
   */
  function checkWidgetCard(card: WidgetCard, sources: SimulatedDesktop[]) {
    if (card.staleAtMs === null || sources.length === 0) {
      return;
    }
    const claimedReadAtMs = card.staleAtMs - MAX_WIDGET_AGE_MS;
    for (const { id, fleetServedAtMs } of sources) {
      if (fleetServedAtMs < claimedReadAtMs) {
        context.reportViolation(
          'freshness',
          `Widget "${card.title}" stays fresh ${card.staleAtMs - fleetServedAtMs} ms after the last read of ${id}`,
        );
      }
    }
  }

  function checkWidgetFile(json: string) {
    const file: WidgetFile = JSON.parse(json);
    const sources: SimulatedDesktop[] = [];
    context.incrementCount('freshness: widget file checked');
    for (const { key, card } of file.places) {
      const desktop = desktops.find(({ id }) => key.startsWith(id))!;
      const sinceMs = (card.staleAtMs ?? Infinity) - MAX_WIDGET_AGE_MS;
      if (!(getOkCount(card) <= countNodesOkSince(desktop, sinceMs))) {
        context.reportViolation(
          'freshness',
          `Widget ${key} counts ${getOkCount(card)} nodes as OK, but fewer were`,
        );
      }
      checkWidgetCard(card, [desktop]);
      sources.push(desktop);
    }
    checkWidgetCard(file.fleet, sources);
  }

  device.widgetWrites.subscribe(checkWidgetFile);
  // A new process may start from an older stored cache, which it shows as stale.
  device.kills.subscribe(() => assessmentByDesktop.clear());

  return {
    /** Each row that is shown as fresh must have been true on the desktop within the limit. */
    checkScreen() {
      const app = device.process;
      for (const desktop of desktops) {
        const cache = app?.getState().cache.byHostId[desktop.id];
        if (!app || !cache) {
          continue;
        }
        const { key, trueUntilMs } = assessCache(desktop, cache).stalestRow;
        if (
          Date.now() - trueUntilMs > MAX_FRESH_AGE_MS &&
          app.controls.lifecycle.getState() !== 'background' &&
          selectIsFresh(app.getState(), desktop.id) &&
          !selectDesktopBlock(app.getState(), desktop.id)
        ) {
          context.reportViolation(
            'freshness',
            `${key} of ${desktop.id} is shown as fresh ${Date.now() - trueUntilMs} ms after it changed`,
          );
        }
      }
    },
  };
}

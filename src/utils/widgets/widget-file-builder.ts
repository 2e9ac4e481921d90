import type {
  AvailableWidgetDesktop,
  Incident,
  WidgetCard,
  WidgetDesktop,
  WidgetFile,
  WidgetPlace,
  WidgetSource,
} from '../../types';
import { groupByKey } from '../arrays';
import {
  comparePlaceSummaries,
  countFleetHealth,
  summarizePlaces,
  type HealthCounts,
  type PlaceSummary,
} from '../node-status';
import { findRow } from '../row-index';
import { encodeUrlComponent } from '../url-encoding';
import {
  buildWidgetMessageCard,
  buildWidgetStatusCard,
  wereChecksExpired,
} from './widget-cards';
import {
  describeUnavailableReason,
  listDesktopProblems,
  listNodeProblems,
  MAX_WIDGET_DETAILS,
} from './widget-details';
import { formatWidgetName, type WidgetText } from './widget-text';

interface DesktopSummary {
  desktop: AvailableWidgetDesktop;
  counts: HealthCounts;
  places: PlaceSummary[];
  /** Unresolved, and more severe than `info`. */
  incidents: Incident[];
}

export function getWidgetPlaceKey(hostId: string, placeId: string): string {
  return `${encodeUrlComponent(hostId)}/${encodeUrlComponent(placeId)}`;
}

function summarizeDesktop(desktop: AvailableWidgetDesktop): DesktopSummary {
  const areChecksExpired = wereChecksExpired(desktop);
  const fleetHealth = countFleetHealth(desktop.nodes, areChecksExpired);
  return {
    desktop,
    counts: fleetHealth.total,
    places: summarizePlaces(desktop.places, fleetHealth),
    incidents: desktop.incidents.filter(
      ({ state, severity }) => state !== 'resolved' && severity !== 'info',
    ),
  };
}

function addCounts(left: HealthCounts, right: HealthCounts): HealthCounts {
  return {
    down: left.down + right.down,
    warning: left.warning + right.warning,
    unknown: left.unknown + right.unknown,
    ok: left.ok + right.ok,
  };
}

/** Null when at least one of `desktops` has data to show. */
function buildNoDataCard(
  title: string,
  desktops: readonly WidgetDesktop[],
  text: WidgetText,
): WidgetCard | null {
  if (!desktops.every(desktop => desktop.unavailableReason !== null)) {
    return null;
  }
  const [firstDesktop] = desktops;
  return buildWidgetMessageCard(
    firstDesktop
      ? {
          title,
          headline: describeUnavailableReason(firstDesktop, text),
          details: [formatWidgetName(firstDesktop.name)],
          link: { action: 'fleet', hostId: firstDesktop.id },
        }
      : {
          title,
          headline: text.t('widgets.headline.unpaired'),
          details: [],
          link: { action: 'fleet', hostId: null },
        },
  );
}

function buildFleetCard(
  desktops: readonly WidgetDesktop[],
  summaries: readonly DesktopSummary[],
  text: WidgetText,
): WidgetCard {
  const [worstPlace] = summaries
    .flatMap(({ desktop, places: [place] }) =>
      place ? { ...place, hostId: desktop.id } : [],
    )
    .filter(({ health }) => health === 'down' || health === 'warning')
    .sort(comparePlaceSummaries);
  const problems = desktops.flatMap(desktop =>
    listDesktopProblems(desktop, text).map(line => ({
      line,
      hostId: desktop.id,
    })),
  );
  if (worstPlace) {
    problems.unshift({
      line: `${formatWidgetName(worstPlace.place.name)} · ${text.formatStatus(worstPlace.health)}`,
      hostId: worstPlace.hostId,
    });
  }
  const counts = summaries.map(summary => summary.counts).reduce(addCounts);
  const details = problems.map(({ line }) => line);
  // Unknown nodes have no figure, and lose the headline to anything worse.
  if (counts.unknown > 0 && counts.down + counts.warning > 0) {
    details.push(text.formatCount('unknown', counts.unknown));
  }
  return buildWidgetStatusCard(
    {
      title: text.t('common.tab.fleet'),
      desktops: summaries.map(summary => summary.desktop),
      counts,
      placeHealth: worstPlace?.health,
      incidentCount: summaries.flatMap(summary => summary.incidents).length,
      isIncomplete: summaries.length < desktops.length,
      details: details.slice(0, MAX_WIDGET_DETAILS),
      link: { action: 'fleet', hostId: problems[0]?.hostId ?? null },
    },
    text,
  );
}

function buildPlaceCards(
  { desktop, places, incidents }: DesktopSummary,
  text: WidgetText,
): WidgetPlace[] {
  const desktopProblems = listDesktopProblems(desktop, text);
  const checkedNodes = wereChecksExpired(desktop) ? [] : desktop.nodes;
  const nodesByPlaceId = groupByKey(checkedNodes, node => node.placeId);
  const incidentsByPlaceId = groupByKey(
    incidents,
    incident => findRow(desktop.nodes, incident.nodeId)?.placeId,
  );

  return places.map(({ place, health, counts }) => {
    const details = [
      ...desktopProblems,
      ...listNodeProblems(
        nodesByPlaceId.get(place.id) ?? [],
        MAX_WIDGET_DETAILS - desktopProblems.length,
        text,
      ),
    ];
    if (details.length === 0 && place.attentionCount > 0) {
      details.push(text.formatCount('attention', place.attentionCount));
    }
    const card = buildWidgetStatusCard(
      {
        title: formatWidgetName(place.name),
        desktops: [desktop],
        counts,
        placeHealth: health,
        incidentCount: incidentsByPlaceId.get(place.id)?.length ?? 0,
        isIncomplete: false,
        details,
        link: { action: 'place', hostId: desktop.id, id: place.id },
      },
      text,
    );
    return { key: getWidgetPlaceKey(desktop.id, place.id), card };
  });
}

/** For a place that none of `desktops` lists. It may belong to one that is unavailable. */
function buildMissingPlaceCard(
  desktops: readonly WidgetDesktop[],
  text: WidgetText,
): WidgetCard {
  const title = text.t('widgets.place');
  const unavailableDesktop = desktops.find(
    desktop => desktop.unavailableReason !== null,
  );
  return (
    buildNoDataCard(title, desktops, text) ??
    buildWidgetMessageCard({
      title,
      headline: text.t(
        unavailableDesktop
          ? 'widgets.headline.placeUnavailable'
          : 'widgets.headline.placeRemoved',
      ),
      details: unavailableDesktop
        ? listDesktopProblems(unavailableDesktop, text)
        : [text.t('widgets.chooseAnother')],
      link: { action: 'widgets' },
    })
  );
}

function buildDefaultPlaceCard(
  { desktops, widgetHostId, widgetPlaceId }: WidgetSource,
  places: readonly WidgetPlace[],
  text: WidgetText,
): WidgetCard {
  const chosenDesktop = desktops.find(desktop => desktop.id === widgetHostId);
  if (chosenDesktop && widgetPlaceId !== null) {
    const chosenKey = getWidgetPlaceKey(chosenDesktop.id, widgetPlaceId);
    return (
      places.find(({ key }) => key === chosenKey)?.card ??
      buildMissingPlaceCard([chosenDesktop], text)
    );
  }
  const title = text.t('widgets.place');
  return (
    buildNoDataCard(title, desktops, text) ??
    buildWidgetMessageCard({
      title,
      headline: text.t('widgets.headline.choosePlace'),
      details: [],
      link: { action: 'widgets' },
    })
  );
}

export function buildWidgetFile(
  source: WidgetSource,
  text: WidgetText,
): WidgetFile {
  const { desktops } = source;
  const summaries = desktops
    .filter(desktop => desktop.unavailableReason === null)
    .map(summarizeDesktop);
  const places = summaries.flatMap(summary => buildPlaceCards(summary, text));
  return {
    version: 1,
    staleLabel: text.t('widgets.headline.stale'),
    fleet:
      buildNoDataCard(text.t('common.tab.fleet'), desktops, text) ??
      buildFleetCard(desktops, summaries, text),
    defaultPlace: buildDefaultPlaceCard(source, places, text),
    missingPlace: buildMissingPlaceCard(desktops, text),
    places,
  };
}

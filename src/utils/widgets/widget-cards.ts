import { HOUR_MS } from '../../constants';
import type {
  AvailableWidgetDesktop,
  Health,
  WidgetCard,
  WidgetFigure,
} from '../../types';
import { formatAppLink, type AppLink } from '../app-links';
import {
  getWorstHealth,
  isCheckExpired,
  type HealthCounts,
} from '../node-status';
import type { WidgetText } from './widget-text';

// Four missed background refreshes.
const WIDGET_STALE_AGE_MS = HOUR_MS;

const FIGURE_ORDER: readonly Health[] = ['down', 'warning', 'ok'];

interface CardContent {
  title: string;
  details: string[];
  link: AppLink;
}

interface StatusContent extends CardContent {
  /** The desktops that `counts` covers; at least one. */
  desktops: readonly AvailableWidgetDesktop[];
  counts: HealthCounts;
  /** The health that the desktop reports for a place, which can be worse than that of its nodes. */
  placeHealth: Health | undefined;
  incidentCount: number;
  /** Whether `counts` leaves out a paired desktop. */
  isIncomplete: boolean;
}

/** Judged at the time of the read, so that a card keeps its counts while it ages. */
export function wereChecksExpired(desktop: AvailableWidgetDesktop): boolean {
  return isCheckExpired(desktop.checkedAt, desktop.syncedAtMs);
}

function getOldestDataTimeMs(desktop: AvailableWidgetDesktop): number {
  return desktop.checkedAt === null || wereChecksExpired(desktop)
    ? desktop.syncedAtMs
    : Math.min(desktop.syncedAtMs, Date.parse(desktop.checkedAt));
}

/** The first rule that applies wins, so `ok` needs every other rule to pass. */
function getVerdict(
  { desktops, counts, placeHealth, incidentCount, isIncomplete }: StatusContent,
  text: WidgetText,
): Pick<WidgetCard, 'tone' | 'headline'> {
  const hasHealth = (health: Health) =>
    counts[health] > 0 || placeHealth === health;
  const describeHealth = (tone: Exclude<Health, 'ok'>) => ({
    tone,
    headline:
      counts[tone] > 0
        ? text.formatCount(tone, counts[tone])
        : text.formatStatus(tone),
  });

  if (hasHealth('down')) {
    return describeHealth('down');
  }
  if (hasHealth('warning')) {
    return describeHealth('warning');
  }
  if (desktops.some(desktop => desktop.hasRefreshFailed)) {
    return { tone: 'unknown', headline: text.formatHeadline('noContact') };
  }
  if (desktops.some(wereChecksExpired)) {
    return { tone: 'unknown', headline: text.formatHeadline('checksStopped') };
  }
  if (incidentCount > 0) {
    return {
      tone: 'warning',
      headline: text.formatCount('incident', incidentCount),
    };
  }
  if (isIncomplete) {
    return { tone: 'unknown', headline: text.formatHeadline('incomplete') };
  }
  if (getWorstHealth(counts) === null) {
    return { tone: 'unknown', headline: text.formatHeadline('noNodes') };
  }
  if (hasHealth('unknown')) {
    return describeHealth('unknown');
  }
  return { tone: 'ok', headline: text.formatHeadline('allOk') };
}

function buildFigures(
  { desktops, counts }: StatusContent,
  text: WidgetText,
): WidgetFigure[] {
  const isOkConfirmed = desktops.every(desktop => !desktop.hasRefreshFailed);
  return FIGURE_ORDER.map(health => {
    const isColored = counts[health] > 0 && (health !== 'ok' || isOkConfirmed);
    return {
      value: text.formatNumber(counts[health]),
      label: text.formatStatus(health),
      tone: isColored ? health : 'unknown',
    };
  });
}

export function buildWidgetStatusCard(
  content: StatusContent,
  text: WidgetText,
): WidgetCard {
  const { title, details, link, desktops } = content;
  return {
    ...getVerdict(content, text),
    title,
    figures: buildFigures(content, text),
    details,
    footer: text.formatFooter(
      Math.min(...desktops.map(desktop => desktop.syncedAtMs)),
    ),
    staleAtMs:
      Math.min(...desktops.map(getOldestDataTimeMs)) + WIDGET_STALE_AGE_MS,
    url: formatAppLink(link),
  };
}

export function buildWidgetMessageCard({
  link,
  ...texts
}: CardContent & { headline: string }): WidgetCard {
  return {
    tone: 'unknown',
    ...texts,
    figures: [],
    footer: null,
    staleAtMs: null,
    url: formatAppLink(link),
  };
}

/** What the native widgets draw for `card` at `nowMs`. */
export function resolveWidgetCard(
  card: WidgetCard,
  staleLabel: string,
  nowMs: number,
): WidgetCard {
  if (card.staleAtMs === null || nowMs < card.staleAtMs) {
    return card;
  }
  return {
    ...card,
    tone: 'unknown',
    headline: staleLabel,
    figures: card.figures.map(figure => ({ ...figure, tone: 'unknown' })),
  };
}

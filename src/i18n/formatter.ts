import type { i18n as I18n } from 'i18next';
import moment from 'moment';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants';

export type Formatter = ReturnType<typeof createFormatter>;

const DURATION_UNITS = [
  { key: 'days', unitMs: DAY_MS },
  { key: 'hours', unitMs: HOUR_MS },
  { key: 'minutes', unitMs: MINUTE_MS },
] as const;
const SMALLEST_DURATION_UNIT = { key: 'seconds', unitMs: SECOND_MS } as const;

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];
// Binary multiples agree with `df -h` and `free -h` on the monitored hosts.
const BYTE_UNIT_RATIO = 1024;

const RELATIVE_DAYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

function getRelativeDay(timeMs: number, nowMs: number) {
  const today = moment(nowMs).startOf('day');
  return RELATIVE_DAYS.get(moment(timeMs).startOf('day').diff(today, 'days'));
}

/**
 * Formats epoch milliseconds in the phone's time zone. Month and weekday names come from the
 * translations, because importing a moment locale changes moment's global locale.
 */
export function createFormatter(
  { language, t }: Pick<I18n, 'language' | 't'>,
  uses24HourClock: boolean,
) {
  const months = t('common.time.months', { returnObjects: true });
  const weekdays = t('common.time.weekdays', { returnObjects: true });
  // Constructing an Intl.NumberFormat costs far more than using one.
  const numberFormats = new Map<number, Intl.NumberFormat>();

  /** "17:02" or "5:02 pm". */
  function formatClockTime(timeMs: number): string {
    const time = moment(timeMs);
    if (uses24HourClock) {
      return time.format('HH:mm');
    }
    return t(time.hour() < 12 ? 'common.time.am' : 'common.time.pm', {
      time: time.format('h:mm'),
    });
  }

  /** "5 Jan", with the year when it differs from that of `nowMs`. */
  function formatDate(timeMs: number, nowMs: number): string {
    const time = moment(timeMs);
    const parts = {
      day: time.date(),
      month: months[time.month()],
      year: time.year(),
    };
    return time.isSame(nowMs, 'year')
      ? t('common.time.date', parts)
      : t('common.time.dateWithYear', parts);
  }

  /** "5 Jan 17:02", for text that is read on a later day than it is written. */
  function formatDateTime(timeMs: number, nowMs = timeMs): string {
    return t('common.time.dateAt', {
      date: formatDate(timeMs, nowMs),
      time: formatClockTime(timeMs),
    });
  }

  /** "17:02" today, otherwise "yesterday 17:02" or "5 Jan 17:02". */
  function formatTime(timeMs: number, nowMs: number): string {
    const time = formatClockTime(timeMs);
    const relativeDay = getRelativeDay(timeMs, nowMs);
    if (relativeDay === 'today') {
      return time;
    }
    return relativeDay
      ? t(`common.time.${relativeDay}At`, { time })
      : formatDateTime(timeMs, nowMs);
  }

  /** "Today", "Yesterday" or "Tuesday 5 Jan". */
  function formatDayHeading(timeMs: number, nowMs: number): string {
    const relativeDay = getRelativeDay(timeMs, nowMs);
    return relativeDay
      ? t(`common.time.${relativeDay}`)
      : t('common.time.weekdayDate', {
          weekday: weekdays[moment(timeMs).day()],
          date: formatDate(timeMs, nowMs),
        });
  }

  /** "45 s", "12 min", "2 h" or "3 d", rounded down. A negative duration (clock skew) is "0 s". */
  function formatDuration(durationMs: number): string {
    const { key, unitMs } =
      DURATION_UNITS.find(unit => durationMs >= unit.unitMs) ??
      SMALLEST_DURATION_UNIT;
    const unitCount = Math.max(0, Math.floor(durationMs / unitMs));
    return t(`common.unit.${key}`, { value: formatNumber(unitCount) });
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    let numberFormat = numberFormats.get(maximumFractionDigits);
    if (!numberFormat) {
      numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits });
      numberFormats.set(maximumFractionDigits, numberFormat);
    }
    return numberFormat.format(value);
  }

  /** `percentage` runs from 0 to 100. */
  function formatPercent(percentage: number): string {
    return t('common.unit.percent', { value: formatNumber(percentage) });
  }

  /** "11 ms", or "<1 ms". */
  function formatLatency(latencyMs: number): string {
    return t('common.unit.milliseconds', {
      value: latencyMs < 1 ? '<1' : formatNumber(latencyMs),
    });
  }

  /** "512 B", "1.5 GB" or "120 GB". */
  function formatBytes(byteCount: number): string {
    let value = byteCount;
    let unitIndex = 0;
    while (
      Math.round(value) >= BYTE_UNIT_RATIO &&
      unitIndex < BYTE_UNITS.length - 1
    ) {
      value /= BYTE_UNIT_RATIO;
      unitIndex += 1;
    }
    return `${formatNumber(value, value < 100 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
  }

  return {
    formatBytes,
    formatClockTime,
    formatDate,
    formatDateTime,
    formatDayHeading,
    formatDuration,
    formatLatency,
    formatNumber,
    formatPercent,
    formatTime,
  };
}

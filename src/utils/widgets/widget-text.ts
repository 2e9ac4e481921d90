import type { TFunction } from 'i18next';
import type { Health, NodeStatus } from '../../types';
import { truncateText } from '../text-truncation';

// More than fits on one line of the widest widget.
const MAX_WIDGET_NAME_LENGTH = 60;

const IPV4_ADDRESS = /\d{1,3}(?:\.\d{1,3}){3}/g;
const IPV6_OR_MAC_ADDRESS =
  /[\da-f:]*::[\da-f:]+|(?:[\da-f]{1,4}:){5,7}[\da-f]{1,4}/gi;
const ADDRESS_MASK = '•••';

export type WidgetText = ReturnType<typeof createWidgetText>;

type CountedItem = Exclude<Health, 'ok'> | 'incident' | 'attention' | 'more';

interface WidgetFormatter {
  formatNumber(value: number): string;
  formatDateTime(timeMs: number, nowMs?: number): string;
}

/** Masks addresses, since a device may be named after its own and the widget file is not encrypted. */
export function formatWidgetName(name: string): string {
  return truncateText(
    name
      .replace(IPV4_ADDRESS, ADDRESS_MASK)
      .replace(IPV6_OR_MAC_ADDRESS, ADDRESS_MASK),
    MAX_WIDGET_NAME_LENGTH,
  );
}

/** Memoizes the strings that hundreds of place cards share. */
export function createWidgetText(
  t: TFunction,
  { formatNumber, formatDateTime }: WidgetFormatter,
) {
  const textByKey = new Map<string, string>();

  function getMemoizedText(key: string, formatText: () => string): string {
    const text = textByKey.get(key) ?? formatText();
    textByKey.set(key, text);
    return text;
  }

  return {
    t,
    formatDateTime,
    formatNumber: (value: number) =>
      getMemoizedText(`number:${value}`, () => formatNumber(value)),
    formatStatus: (status: NodeStatus) =>
      getMemoizedText(`status:${status}`, () => t(`common.status.${status}`)),
    formatHeadline: (
      headline:
        'allOk' | 'noContact' | 'incomplete' | 'checksStopped' | 'noNodes',
    ) => getMemoizedText(headline, () => t(`widgets.headline.${headline}`)),
    formatCount: (item: CountedItem, count: number) =>
      getMemoizedText(`${item}:${count}`, () =>
        t(`widgets.count.${item}`, { count, value: formatNumber(count) }),
      ),
    formatFooter: (syncedAtMs: number) =>
      getMemoizedText(`footer:${syncedAtMs}`, () =>
        t('widgets.updatedAt', { time: formatDateTime(syncedAtMs) }),
      ),
  };
}

import type { WidgetCard } from '../../types';
import { joinLabels } from '../texts/join-labels';

export function listFigureTexts({ figures }: WidgetCard): string[] {
  return figures.map(({ value, label }) => `${value} ${label}`);
}

/** A preview is one picture to a screen reader. */
export function formatWidgetLabel(card: WidgetCard): string {
  return joinLabels(
    card.title,
    card.headline,
    ...listFigureTexts(card),
    ...card.details,
    card.footer ?? undefined,
  );
}

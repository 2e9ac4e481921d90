import type { Health } from './records';

export interface WidgetFigure {
  value: string;
  label: string;
  tone: Health;
}

/** Everything that one widget draws. All text is already translated and formatted. */
export interface WidgetCard {
  /** Colour of the status bar. Past `staleAtMs`, every tone is drawn as `unknown`. */
  tone: Health;
  /** "Fleet" or a place name; privacy-sensitive. */
  title: string;
  /** A status, or a message such as "Pair to see status". Past `staleAtMs`, `staleLabel`. */
  headline: string;
  /** Empty when the card is only a message. */
  figures: WidgetFigure[];
  /** The worst place, or what needs attention; privacy-sensitive. */
  details: string[];
  /** When the data was read, as an absolute time. */
  footer: string | null;
  /** Unix time in milliseconds; null when the card shows no data that can age. */
  staleAtMs: number | null;
  /** The `lanward://` URL that a tap opens. */
  url: string;
}

export interface WidgetPlace {
  /** Stable across files; an iOS widget stores it as its configuration. */
  key: string;
  card: WidgetCard;
}

export interface WidgetFile {
  version: 1;
  staleLabel: string;
  fleet: WidgetCard;
  /** For a Place widget without its own configuration. */
  defaultPlace: WidgetCard;
  /** For a Place widget whose configured key is not in `places`. */
  missingPlace: WidgetCard;
  places: WidgetPlace[];
}

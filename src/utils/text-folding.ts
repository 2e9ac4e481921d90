const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower-cases `text` and strips its accents, for searching. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `text` to `maxLength` UTF-16 units with an ellipsis, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

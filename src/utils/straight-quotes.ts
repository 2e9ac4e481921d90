/** Replaces the curly quotes that keyboards and word processors put in. */
export function straightenQuotes(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

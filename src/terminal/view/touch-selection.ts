import type { Terminal } from '@xterm/xterm';

/** Inclusive cell indexes, where an index is `row * terminal.cols + column`. */
export interface CellRange {
  start: number;
  end: number;
}

function isWordCell(terminal: Terminal, index: number): boolean {
  const cell = terminal.buffer.active
    .getLine(Math.floor(index / terminal.cols))
    ?.getCell(index % terminal.cols);
  // The second cell of a wide character has width 0 and no text.
  return (
    cell !== undefined &&
    (cell.getWidth() === 0 || cell.getChars().trim() !== '')
  );
}

function continuesPreviousCell(terminal: Terminal, index: number): boolean {
  const line = terminal.buffer.active.getLine(
    Math.floor(index / terminal.cols),
  );
  const isSameLine = index % terminal.cols > 0 || line?.isWrapped === true;
  return (
    isSameLine && isWordCell(terminal, index - 1) && isWordCell(terminal, index)
  );
}

/** Finds the run of non-blank cells around `index`, so that a path or an address stays whole. */
export function findWordRange(terminal: Terminal, index: number): CellRange {
  const lastIndex = terminal.buffer.active.length * terminal.cols - 1;
  const range = { start: index, end: index };
  while (range.start > 0 && continuesPreviousCell(terminal, range.start)) {
    range.start -= 1;
  }
  while (
    range.end < lastIndex &&
    continuesPreviousCell(terminal, range.end + 1)
  ) {
    range.end += 1;
  }
  return range;
}

/** Selects `anchor` and every cell between it and `index`. */
export function extendSelection(
  terminal: Terminal,
  anchor: CellRange,
  index: number,
): void {
  const start = Math.min(anchor.start, index);
  const end = Math.max(anchor.end, index);
  terminal.select(
    start % terminal.cols,
    Math.floor(start / terminal.cols),
    end - start + 1,
  );
}

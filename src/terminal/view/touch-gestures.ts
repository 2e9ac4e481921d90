import type { Terminal } from '@xterm/xterm';
import {
  extendSelection,
  findWordRange,
  type CellRange,
} from './touch-selection';

/** Android's defaults for a long press and for the movement that starts a scroll. */
const LONG_PRESS_MS = 400;
const TOUCH_SLOP_PX = 8;

type Gesture =
  | { type: 'press'; startY: number }
  | { type: 'scroll'; lastY: number }
  | { type: 'select'; anchor: CellRange };

function getGridIndex(offset: number, extent: number, count: number): number {
  return Math.min(
    Math.max(Math.floor((offset / extent) * count), 0),
    count - 1,
  );
}

/** xterm.js handles only a mouse. Here a drag scrolls, and a long press starts a selection. */
export function handleTouchGestures(
  terminal: Terminal,
  container: HTMLElement,
): void {
  const screen = container.querySelector('.xterm-screen')!;
  let gesture: Gesture | undefined;
  let longPressTimer: number | undefined;

  function getCellIndex({ clientX, clientY }: PointerEvent): number {
    const { left, top, width, height } = screen.getBoundingClientRect();
    const column = getGridIndex(clientX - left, width, terminal.cols);
    const row = getGridIndex(clientY - top, height, terminal.rows);
    return (terminal.buffer.active.viewportY + row) * terminal.cols + column;
  }

  function scrollRows(
    rowCount: number,
    { clientX, clientY }: PointerEvent,
  ): void {
    if (
      terminal.buffer.active.type === 'normal' &&
      terminal.modes.mouseTrackingMode === 'none'
    ) {
      terminal.scrollLines(rowCount);
      return;
    }
    // A full-screen program scrolls itself: xterm.js sends it wheel reports or arrow keys.
    for (let step = 0; step < Math.abs(rowCount); step++) {
      screen.dispatchEvent(
        new WheelEvent('wheel', {
          bubbles: true,
          clientX,
          clientY,
          deltaMode: WheelEvent.DOM_DELTA_LINE,
          deltaY: Math.sign(rowCount),
        }),
      );
    }
  }

  function handlePointerDown(event: PointerEvent): void {
    gesture = { type: 'press', startY: event.clientY };
    longPressTimer = window.setTimeout(() => {
      const anchor = findWordRange(terminal, getCellIndex(event));
      gesture = { type: 'select', anchor };
      extendSelection(terminal, anchor, anchor.end);
    }, LONG_PRESS_MS);
  }

  function handlePointerMove(event: PointerEvent): void {
    if (
      gesture?.type === 'press' &&
      Math.abs(event.clientY - gesture.startY) > TOUCH_SLOP_PX
    ) {
      clearTimeout(longPressTimer);
      gesture = { type: 'scroll', lastY: gesture.startY };
    }
    if (gesture?.type === 'scroll') {
      const rowHeight = screen.clientHeight / terminal.rows;
      const rowCount = Math.trunc((gesture.lastY - event.clientY) / rowHeight);
      gesture.lastY -= rowCount * rowHeight;
      scrollRows(rowCount, event);
    } else if (gesture?.type === 'select') {
      extendSelection(terminal, gesture.anchor, getCellIndex(event));
    }
  }

  function addTouchListener(
    type: `pointer${'down' | 'move' | 'up' | 'cancel'}`,
    listener: (event: PointerEvent) => void,
  ): void {
    container.addEventListener(type, event => {
      if (event.pointerType !== 'mouse' && event.isPrimary) {
        listener(event);
      }
    });
  }

  addTouchListener('pointerdown', handlePointerDown);
  addTouchListener('pointermove', handlePointerMove);
  addTouchListener('pointerup', () => clearTimeout(longPressTimer));
  addTouchListener('pointercancel', () => clearTimeout(longPressTimer));
  container.addEventListener('contextmenu', event => event.preventDefault());
  // Only a tap may become a click: a click clears the selection and raises the keyboard.
  container.addEventListener('touchend', event => {
    if (gesture?.type !== 'press') {
      event.preventDefault();
    }
  });
}

import { FitAddon } from '@xterm/addon-fit';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';
import type {
  TerminalPageCommands,
  TerminalPageRequests,
  TerminalViewEvent,
} from '../../types';
import {
  encodeKey,
  encodeText,
  removeControlCharacters,
} from './input-encoding';
import { readBufferText } from './terminal-buffer';
import { handleTouchGestures } from './touch-gestures';

/** About 5 MB at 80 columns. */
const SCROLLBACK_ROWS = 5000;
/** WCAG AA, whatever colors the remote program chooses. */
const MINIMUM_CONTRAST_RATIO = 4.5;
const OSC_HYPERLINK = 8;
const OSC_CLIPBOARD = 52;
const SELECT_NORMAL_SCREEN = '\x1b[?47l';

interface TerminalView {
  terminal: Terminal;
  fitAddon: FitAddon;
}

export function createTerminal(
  container: HTMLElement,
  onEvent: (event: TerminalViewEvent) => void,
): TerminalView {
  const terminal = new Terminal({
    // The Unicode add-on uses a proposed API.
    allowProposedApi: true,
    cursorInactiveStyle: 'block',
    fontFamily: 'ui-monospace, Menlo, monospace',
    minimumContrastRatio: MINIMUM_CONTRAST_RATIO,
    scrollback: SCROLLBACK_ROWS,
  });
  const fitAddon = new FitAddon();
  terminal.loadAddon(fitAddon);
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = '11';
  // Remote output must not create links or reach the clipboard.
  terminal.parser.registerOscHandler(OSC_HYPERLINK, () => true);
  terminal.parser.registerOscHandler(OSC_CLIPBOARD, () => true);
  terminal.open(container);

  // Typing comes from the app's native input, which must keep the keyboard focus.
  terminal.textarea!.disabled = true;
  // xterm.js draws no cursor until it is focused or a screen is selected.
  terminal.write(SELECT_NORMAL_SCREEN);

  fitAddon.fit();
  new ResizeObserver(() => fitAddon.fit()).observe(container);
  handleTouchGestures(terminal, container);
  container.addEventListener('click', () => onEvent({ type: 'tap' }));
  terminal.onSelectionChange(() =>
    onEvent({
      type: 'selectionChanged',
      hasSelection: terminal.hasSelection(),
    }),
  );
  return { terminal, fitAddon };
}

export function createViewMethods({ terminal, fitAddon }: TerminalView) {
  return {
    setAppearance({ fontSize, colors, isScreenReaderEnabled = false }) {
      terminal.options.fontSize = fontSize;
      terminal.options.screenReaderMode = isScreenReaderEnabled;
      terminal.options.theme = {
        ...colors,
        cursorAccent: colors.background,
        selectionInactiveBackground: colors.selectionBackground,
      };
      document.body.style.backgroundColor = colors.background;
      fitAddon.fit();
    },
    typeText(text, modifiers) {
      terminal.input(encodeText(text, modifiers));
    },
    pressKey(key, modifiers) {
      terminal.input(
        encodeKey(key, modifiers, terminal.modes.applicationCursorKeysMode),
      );
    },
    pasteText(text) {
      terminal.paste(removeControlCharacters(text));
    },
    clearSelection() {
      terminal.clearSelection();
    },
    async readText(scope) {
      return scope === 'selection'
        ? terminal.getSelection()
        : readBufferText(terminal);
    },
  } satisfies Partial<TerminalPageCommands & TerminalPageRequests>;
}

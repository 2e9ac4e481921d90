import type { Unsubscribe } from './subscription';

export type TerminalKey =
  | 'escape'
  | 'tab'
  | 'enter'
  | 'backspace'
  | 'delete'
  | 'up'
  | 'down'
  | 'left'
  | 'right'
  | 'home'
  | 'end'
  | 'pageUp'
  | 'pageDown';

export interface TerminalModifiers {
  ctrl?: boolean;
  alt?: boolean;
}

type AnsiColorName =
  'black' | 'red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan' | 'white';

/** CSS colors. An omitted ANSI color keeps the xterm.js default. */
export type TerminalColors = Record<
  'background' | 'foreground' | 'cursor' | 'selectionBackground',
  string
> &
  Partial<Record<AnsiColorName | `bright${Capitalize<AnsiColorName>}`, string>>;

export interface TerminalAppearance {
  fontSize: number;
  colors: TerminalColors;
  /** Exposes rows to VoiceOver and TalkBack, at a cost in output speed. */
  isScreenReaderEnabled?: boolean;
}

/** On `tap`, focus the native text input: the page never takes the keyboard. */
export type TerminalViewEvent =
  { type: 'tap' } | { type: 'selectionChanged'; hasSelection: boolean };

/** `selection` is made by a long press and a drag; `all` includes the scrollback. */
export type TerminalTextScope = 'selection' | 'all';

/** Input is discarded while no shell is open. */
export interface TerminalControls {
  /** May be called before the page has loaded, and is applied again after a remount. */
  setAppearance(appearance: TerminalAppearance): void;
  /** `modifiers` apply to the first character. */
  typeText(text: string, modifiers?: TerminalModifiers): void;
  pressKey(key: TerminalKey, modifiers?: TerminalModifiers): void;
  /** Removes control characters, and brackets the text if the remote program asked for that. */
  pasteText(text: string): void;
  readText(scope: TerminalTextScope): Promise<string>;
  clearSelection(): void;
  subscribe(onEvent: (event: TerminalViewEvent) => void): Unsubscribe;
}

import type { Terminal } from '@xterm/xterm';

const LEAVE_ALTERNATE_SCREEN = '\x1b[?1049l';
const SOFT_RESET = '\x1b[!p';
const DISABLE_MOUSE_REPORTS = '\x1b[?1000;1006l';

/** Resolves once `text`, and everything written before it, is in the buffer. */
function writeAndFlush(terminal: Terminal, text: string): Promise<void> {
  return new Promise(resolve => terminal.write(text, resolve));
}

/** Clears the modes that a dropped session left on, and keeps its output. */
export async function resetTerminalModes(terminal: Terminal): Promise<void> {
  await writeAndFlush(terminal, DISABLE_MOUSE_REPORTS);
  if (terminal.buffer.active.type === 'alternate') {
    await writeAndFlush(terminal, LEAVE_ALTERNATE_SCREEN);
  }
  const lineBreak = terminal.buffer.active.cursorX > 0 ? '\r\n' : '';
  terminal.write(SOFT_RESET + lineBreak);
}

/** Returns the active buffer with its scrollback, and with wrapped rows joined. */
export function readBufferText(terminal: Terminal): string {
  const buffer = terminal.buffer.active;
  let text = '';
  for (let row = 0; row < buffer.length; row++) {
    text += buffer.getLine(row)?.translateToString(true);
    text += buffer.getLine(row + 1)?.isWrapped ? '' : '\n';
  }
  return text.trimEnd();
}

import {
  ChannelOpenMessage,
  type SshChannel,
  type SshClientSession,
} from '@microsoft/dev-tunnels-ssh';
import type { Terminal } from '@xterm/xterm';
import { Buffer } from 'buffer';
import { resetTerminalModes } from '../view/terminal-buffer';
import {
  ChannelRequestWithFields,
  ignoreClosedChannelError,
  sendRequiredRequest,
} from './channel-messages';
import { SHELL_RECEIVE_WINDOW_BYTES } from './receive-window';

const TERMINAL_TYPE = 'xterm-256color';
/** IUTF8 (42) set to 1, so that Backspace erases a whole character, then the end marker. */
const TERMINAL_MODES = [42, 0, 0, 0, 1, 0];

/** Columns and rows, then the size in pixels, which is optional and left at 0. */
function getSizeFields(terminal: Terminal): number[] {
  return [terminal.cols, terminal.rows, 0, 0];
}

function attachTerminal(channel: SshChannel, terminal: Terminal): void {
  function writeOutput(data: Buffer): void {
    // `data` points into a reused buffer. The window is credited once xterm has parsed the copy.
    terminal.write(new Uint8Array(data), () =>
      channel.adjustWindow(data.length),
    );
  }

  function sendInput(data: Buffer): void {
    // The library sends an empty buffer as EOF.
    if (data.length > 0) {
      channel.send(data).catch(ignoreClosedChannelError);
    }
  }

  function sendSize(): void {
    channel
      .request(
        new ChannelRequestWithFields('window-change', getSizeFields(terminal)),
      )
      .catch(ignoreClosedChannelError);
  }

  channel.onDataReceived(writeOutput);
  channel.onExtendedDataReceived(event => writeOutput(event.data));
  const subscriptions = [
    terminal.onData(text => sendInput(Buffer.from(text))),
    terminal.onBinary(text => sendInput(Buffer.from(text, 'latin1'))),
    terminal.onResize(sendSize),
  ];
  channel.onClosed(() => subscriptions.forEach(item => item.dispose()));
}

export async function openShell(
  session: SshClientSession,
  terminal: Terminal,
  onExit: () => void,
): Promise<void> {
  const openMessage = new ChannelOpenMessage();
  openMessage.channelType = 'session';
  openMessage.maxWindowSize = SHELL_RECEIVE_WINDOW_BYTES;
  const [channel] = await Promise.all([
    session.openChannel(openMessage),
    resetTerminalModes(terminal),
  ]);
  const closed = new Promise(resolve => channel.onClosed(resolve));
  attachTerminal(channel, terminal);
  // Sent together, to save a round trip.
  await Promise.all([
    sendRequiredRequest(channel, 'pty-req', [
      TERMINAL_TYPE,
      ...getSizeFields(terminal),
      Buffer.from(TERMINAL_MODES),
    ]),
    sendRequiredRequest(channel, 'shell', []),
  ]);
  void closed.then(() => {
    if (!session.isClosed) {
      onExit();
    }
  });
}

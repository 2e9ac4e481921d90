import { createInterface } from 'node:readline';
import type { ServerChannel } from 'ssh2';
import {
  colorize,
  runDemoCommand,
  type DemoShellIdentity,
} from './demo-commands';

const CLEAR_SCREEN = '\x1b[H\x1b[2J';

/** Runs a simulated shell on `channel`, with readline's line editing and history. */
export function runDemoShell(
  channel: ServerChannel,
  identity: DemoShellIdentity,
): void {
  const login = colorize('green', `${identity.username}@${identity.hostname}`);
  const editor = createInterface({
    input: channel,
    output: channel,
    terminal: true,
    prompt: `${login}:${colorize('blue', '~')}$ `,
  });

  function writeLines(lines: string[]): void {
    channel.write(lines.map(line => `${line}\r\n`).join(''));
  }

  editor.on('line', line => {
    if (line.trim() === 'exit') {
      editor.close();
      return;
    }
    if (line.trim() === 'clear') {
      channel.write(CLEAR_SCREEN);
    } else {
      writeLines(runDemoCommand(line, identity));
    }
    editor.prompt();
  });
  editor.on('SIGINT', () => {
    editor.write(null, { ctrl: true, name: 'e' });
    writeLines(['^C']);
    editor.write(null, { ctrl: true, name: 'u' });
  });
  editor.on('error', () => channel.destroy());
  editor.on('close', () => {
    channel.exit(0);
    channel.end();
  });

  writeLines([
    `Welcome to ${identity.hostname}, a demo host.`,
    'Type help to list its commands.',
    '',
  ]);
  editor.prompt();
}

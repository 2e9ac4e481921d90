import { SHELL_TIMEOUTS_MS } from '../../constants';
import type {
  KeyImportFailure,
  KeyImportResult,
  Phone,
  ShellEngine,
  TerminalAppearance,
  TerminalControls,
} from '../../types';
import { PageBridge } from './page-bridge';
import { createUserKey } from './public-key';
import { openConnection } from './shell-connection';

export { getShellFailure } from './shell-error';

const CONVERSION_COMMANDS: Partial<Record<KeyImportFailure, string>> = {
  puttyFormat: 'puttygen KEY.ppk -O private-openssh -o NEW_KEY',
  sshComFormat: 'ssh-keygen -i -f KEY > NEW_KEY',
  unsupportedCipher: 'ssh-keygen -p -Z aes256-ctr -f KEY',
  tooManyRounds: 'ssh-keygen -p -a 100 -f KEY',
};

async function importKey(
  bridge: PageBridge,
  text: string,
  passphrase: string,
): Promise<KeyImportResult> {
  const result = await bridge.sendRequest(
    'importKey',
    [text, passphrase],
    SHELL_TIMEOUTS_MS.importKey,
  );
  if ('failure' in result) {
    const conversionCommand = CONVERSION_COMMANDS[result.failure] ?? null;
    return { isValid: false, failure: result.failure, conversionCommand };
  }
  return { isValid: true, key: createUserKey(result) };
}

function createTerminalControls(bridge: PageBridge): TerminalControls {
  let currentAppearance: TerminalAppearance | null = null;
  bridge.subscribe(message => {
    if (message.type === 'ready' && currentAppearance) {
      bridge.sendCommand('setAppearance', currentAppearance);
    }
  });

  return {
    setAppearance(appearance) {
      currentAppearance = appearance;
      bridge.sendCommand('setAppearance', appearance);
    },
    typeText: (text, modifiers = {}) =>
      bridge.sendCommand('typeText', text, modifiers),
    pressKey: (key, modifiers = {}) =>
      bridge.sendCommand('pressKey', key, modifiers),
    pasteText: text => bridge.sendCommand('pasteText', text),
    readText: scope =>
      bridge.sendRequest('readText', [scope], SHELL_TIMEOUTS_MS.pageResponse),
    clearSelection: () => bridge.sendCommand('clearSelection'),
    subscribe: onEvent =>
      bridge.subscribe(message => {
        if (message.type === 'tap' || message.type === 'selectionChanged') {
          onEvent(message);
        }
      }),
  };
}

/** Creates the engine for one terminal page. Unmounting the page closes its connections. */
export function createShellEngine(
  phone: Pick<Phone, 'tcp' | 'secrets'>,
): ShellEngine {
  const bridge = new PageBridge();
  return {
    pageProps: {
      ref: handle => bridge.setHandle(handle),
      onMessage: text => bridge.receiveMessage(text),
      onProcessTerminated: () => bridge.resetPage('pageDied'),
    },
    terminal: createTerminalControls(bridge),
    connect: request => openConnection(phone, bridge, request),
    importKey: (text, passphrase) => importKey(bridge, text, passphrase),
  };
}

import './node-globals';
import '@xterm/xterm/css/xterm.css';
import './view/page.css';
import { postToApp, serveAppCalls } from './app-bridge';
import { importPastedKey } from './keys/key-import';
import { createSessionMethods } from './session-methods';
import { createTerminal, createViewMethods } from './view/terminal-view';

const view = createTerminal(document.querySelector('main')!, postToApp);

serveAppCalls({
  ...createViewMethods(view),
  ...createSessionMethods(view.terminal, postToApp),
  importKey: importPastedKey,
});

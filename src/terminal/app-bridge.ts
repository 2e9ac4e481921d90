import type {
  TerminalPageCall,
  TerminalPageCommands,
  TerminalPageMessage,
  TerminalPageRequests,
} from '../types';
import { classifyError } from './ssh/error-classification';

declare const ReactNativeWebView: { postMessage(text: string): void };

export function postToApp(message: TerminalPageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function serveAppCalls(
  methods: TerminalPageCommands & TerminalPageRequests,
): void {
  async function handleMessage(event: MessageEvent<string>): Promise<void> {
    const { method, args, requestId }: TerminalPageCall = JSON.parse(
      event.data,
    );
    if (requestId === undefined) {
      Reflect.apply(methods[method], methods, args);
      return;
    }
    try {
      const result = await Reflect.apply(methods[method], methods, args);
      postToApp({ type: 'result', requestId, result });
    } catch (error) {
      postToApp({ type: 'failure', requestId, kind: classifyError(error) });
    }
  }

  // iOS dispatches on `window` and Android on `document`; the capture phase sees both.
  window.addEventListener('message', handleMessage, { capture: true });
  postToApp({ type: 'ready' });
}

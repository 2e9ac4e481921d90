import * as v from 'valibot';
import { SHELL_TIMEOUTS_MS } from '../../constants';
import type {
  OfflinePageHandle,
  TerminalPageCall,
  TerminalPageCommands,
  TerminalPageMessage,
  TerminalPageRequests,
  Unsubscribe,
} from '../../types';
import { CancellationScope } from './cancellation-scope';
import {
  pageMessageSchema,
  pageResultSchemas,
  type PageRequestName,
  type PageResult,
} from './page-message-schemas';
import { ShellError } from './shell-error';

type MessageListener = (message: TerminalPageMessage) => void;
type PageReply = Extract<TerminalPageMessage, { requestId: number }>;

/** Typed calls into the terminal page, and its validated messages. */
export class PageBridge {
  private handle: OfflinePageHandle | null = null;
  private isReady = false;
  private lastId = 0;
  private pageScope = new CancellationScope();
  private readonly listeners = new Set<MessageListener>();

  /** Unmounting the page (a null `handle`) cancels everything that runs in it. */
  setHandle(handle: OfflinePageHandle | null): void {
    this.handle = handle;
    // React also detaches a ref just before it attaches a new handle for the same page.
    void Promise.resolve().then(() => {
      if (!this.handle) {
        this.resetPage('cancelled');
      }
    });
  }

  receiveMessage(text: string): void {
    const { success, output: message } = v.safeParse(pageMessageSchema, text);
    if (!success) {
      return;
    }
    if (message.type === 'ready') {
      // A second `ready` comes from a reloaded page, which has lost its sessions.
      if (this.isReady) {
        this.resetPage('pageDied');
      }
      this.isReady = true;
    }
    this.listeners.forEach(listener => listener(message));
  }

  /** Fails everything that runs in the current page, and waits for the next one. */
  resetPage(kind: 'pageDied' | 'cancelled'): void {
    const previousScope = this.pageScope;
    this.isReady = false;
    this.pageScope = new CancellationScope();
    previousScope.close({ kind });
  }

  subscribe(listener: MessageListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  allocateId(): number {
    return ++this.lastId;
  }

  /** Creates a scope that closes when the page dies or unmounts. */
  createScope(): CancellationScope {
    return this.pageScope.createChild();
  }

  async waitUntilReady(scope = this.pageScope): Promise<void> {
    if (!this.isReady) {
      const waitScope = scope.createChild();
      waitScope.closeAfter(SHELL_TIMEOUTS_MS.pageResponse, {
        kind: 'pageDied',
      });
      await this.waitForMessage(waitScope, message => message.type === 'ready');
    }
  }

  /** A command for a page that is not ready is discarded. */
  sendCommand<Name extends keyof TerminalPageCommands>(
    method: Name,
    ...args: Parameters<TerminalPageCommands[Name]>
  ): void {
    if (this.isReady) {
      this.postCall({ method, args });
    }
  }

  async sendRequest<Name extends PageRequestName>(
    method: Name,
    args: Parameters<TerminalPageRequests[Name]>,
    timeoutMs: number,
    scope = this.pageScope,
  ): Promise<PageResult<Name>> {
    await this.waitUntilReady(scope);
    scope.throwIfClosed();
    const requestId = this.allocateId();
    const waitScope = scope.createChild();
    waitScope.closeAfter(timeoutMs, { kind: 'timeout' });
    this.postCall({ method, args, requestId });
    const reply = await this.waitForMessage(
      waitScope,
      (message): message is PageReply =>
        'requestId' in message && message.requestId === requestId,
    );
    if (reply.type === 'failure') {
      throw new ShellError({ kind: reply.kind });
    }
    const { success, output } = v.safeParse(
      pageResultSchemas[method],
      reply.result,
    );
    if (!success) {
      throw new ShellError({ kind: 'protocolError' });
    }
    return output;
  }

  private postCall(call: TerminalPageCall): void {
    this.handle?.postMessage(JSON.stringify(call));
  }

  /** Resolves with the next matching message, then closes `waitScope`. */
  private waitForMessage<Message extends TerminalPageMessage>(
    waitScope: CancellationScope,
    isMatch: (message: TerminalPageMessage) => message is Message,
  ): Promise<Message> {
    return new Promise((resolve, reject) => {
      const unsubscribe = this.subscribe(message => {
        if (isMatch(message)) {
          resolve(message);
          waitScope.close({ kind: 'cancelled' });
        }
      });
      waitScope.onClose(failure => {
        unsubscribe();
        reject(new ShellError(failure));
      });
    });
  }
}

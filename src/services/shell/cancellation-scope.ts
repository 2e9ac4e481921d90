import type { ShellFailure, Unsubscribe } from '../../types';
import { ShellError } from './shell-error';

/** Ties cleanups and pending operations to a page, a connection or a session. Closes once. */
export class CancellationScope {
  private failure: ShellFailure | null = null;
  private readonly listeners = new Set<(failure: ShellFailure) => void>();

  close(failure: ShellFailure): void {
    if (!this.failure) {
      this.failure = failure;
      this.listeners.forEach(listener => listener(failure));
      this.listeners.clear();
    }
  }

  /** Calls `listener` at once if the scope is already closed. */
  onClose(listener: (failure: ShellFailure) => void): Unsubscribe {
    if (this.failure) {
      listener(this.failure);
    } else {
      this.listeners.add(listener);
    }
    return () => this.listeners.delete(listener);
  }

  /** Creates a scope that closes with this one, and can also close alone. */
  createChild(): CancellationScope {
    const child = new CancellationScope();
    child.onClose(this.onClose(failure => child.close(failure)));
    return child;
  }

  throwIfClosed(): void {
    if (this.failure) {
      throw new ShellError(this.failure);
    }
  }

  /** Starts `operation` unless the scope is closed, and rejects as soon as the scope closes. */
  async runOperation<T>(operation: () => Promise<T>): Promise<T> {
    this.throwIfClosed();
    return new Promise((resolve, reject) => {
      const unsubscribe = this.onClose(failure =>
        reject(new ShellError(failure)),
      );
      operation().then(resolve, reject).finally(unsubscribe);
    });
  }

  /** Closes the scope with `failure` after `timeoutMs`, unless it closes earlier. */
  closeAfter(timeoutMs: number, failure: ShellFailure): void {
    const timer = setTimeout(() => this.close(failure), timeoutMs);
    this.onClose(() => clearTimeout(timer));
  }
}

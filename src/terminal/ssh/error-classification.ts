import {
  ObjectDisposedError,
  SshChannelError,
  SshConnectionError,
  SshDisconnectReason,
} from '@microsoft/dev-tunnels-ssh';
import type { PageFailureKind } from '../../types';
import { PageError } from '../page-error';

const PROTOCOL_ERROR_REASONS = new Set<SshDisconnectReason | undefined>([
  SshDisconnectReason.protocolError,
  SshDisconnectReason.keyExchangeFailed,
  SshDisconnectReason.macError,
  SshDisconnectReason.hostKeyNotVerifiable,
]);

export function classifyError(error: unknown): PageFailureKind {
  if (error instanceof PageError) {
    return error.kind;
  }
  if (error instanceof SshChannelError) {
    return 'requestRefused';
  }
  if (error instanceof SshConnectionError) {
    return PROTOCOL_ERROR_REASONS.has(error.reason)
      ? 'protocolError'
      : 'dropped';
  }
  return error instanceof ObjectDisposedError ? 'dropped' : 'protocolError';
}

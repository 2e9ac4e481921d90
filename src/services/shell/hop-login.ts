import { SHELL_TIMEOUTS_MS } from '../../constants';
import type {
  SavedShellHost,
  SecretsAdapter,
  ShellConnectRequest,
  ShellSecret,
} from '../../types';
import { isPasswordChallenge } from './password-challenge';
import {
  openEncryptedSession,
  type EncryptedSession,
  type Hop,
  type TransportContext,
} from './session-transport';
import { ShellError } from './shell-error';
import { readShellSecret } from './shell-secret-service';

export interface LoginContext extends TransportContext {
  secrets: SecretsAdapter;
  request: ShellConnectRequest;
}

async function verifyHostKey(
  { request, scope }: LoginContext,
  { host, jumpSessionId }: Hop,
  { hostKey, address, route }: EncryptedSession,
): Promise<void> {
  if (!host.trustedHostKey) {
    const isConfirmed = await scope.runOperation(() =>
      request.confirmHostKey(host, hostKey, address),
    );
    if (!isConfirmed) {
      throw new ShellError({ kind: 'cancelled' });
    }
  } else if (host.trustedHostKey.fingerprint !== hostKey.fingerprint) {
    throw new ShellError({
      kind: 'hostKeyChanged',
      hostId: host.id,
      trustedHostKey: host.trustedHostKey,
      presentedHostKey: hostKey,
      canUseMeshAddress:
        jumpSessionId === null &&
        route === 'direct' &&
        Boolean(host.meshAddress),
    });
  }
}

async function loadSecret(
  context: LoginContext,
  host: SavedShellHost,
): Promise<ShellSecret> {
  const secret = await readShellSecret(context, host.secretRef).catch(() => {
    throw new ShellError({ kind: 'secretUnavailable' });
  });
  if (secret?.authType !== host.authType) {
    throw new ShellError({ kind: 'secretMissing' });
  }
  return secret;
}

async function authenticateSession(
  { bridge, request, scope }: LoginContext,
  host: SavedShellHost,
  sessionId: number,
  secret: ShellSecret,
): Promise<void> {
  const timeoutMs = SHELL_TIMEOUTS_MS.loginStep;
  // Some servers take the account's password only through keyboard-interactive.
  let unusedPassword = secret.authType === 'password' ? secret.password : null;
  let step = await bridge.sendRequest(
    'startLogin',
    [sessionId, host.username, secret],
    timeoutMs,
    scope,
  );
  while (step.status === 'challenged') {
    const { challenge, isSecretAccepted } = step;
    let answers: string[] | null = [];
    if (unusedPassword && !isSecretAccepted && isPasswordChallenge(challenge)) {
      answers = [unusedPassword];
      unusedPassword = null;
    } else if (challenge.prompts.length > 0) {
      answers = await scope.runOperation(() =>
        request.answerChallenge(host, challenge),
      );
    }
    if (!answers) {
      throw new ShellError({ kind: 'cancelled' });
    }
    step = await bridge.sendRequest(
      'continueLogin',
      [sessionId, answers],
      timeoutMs,
      scope,
    );
  }
}

/** The order is the guarantee: the keychain is not read until the host key is trusted. */
export async function connectHop(
  context: LoginContext,
  hop: Hop,
): Promise<EncryptedSession> {
  const session = await openEncryptedSession(context, hop);
  await verifyHostKey(context, hop, session);
  const secret = await context.scope.runOperation(() =>
    loadSecret(context, hop.host),
  );
  await authenticateSession(context, hop.host, session.sessionId, secret);
  return session;
}

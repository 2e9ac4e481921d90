import {
  AuthenticationFailureMessage,
  AuthenticationInfoResponseMessage,
  type AuthenticationInfoRequestMessage,
  type SshClientCredentials,
  type SshClientSession,
  type SshDataReader,
} from '@microsoft/dev-tunnels-ssh';
import {
  SHELL_KEEP_ALIVE_SECONDS,
  SHELL_MAX_MISSED_KEEP_ALIVES,
} from '../../constants';
import type { ShellChallenge, ShellLoginStep, ShellSecret } from '../../types';
import { loadSavedKey } from '../keys/key-import';
import { PageError } from '../page-error';

const SSH_MSG_USERAUTH_FAILURE = 51;

/** A login in steps, so that the app's timeout does not run while the user answers. */
export interface Login {
  firstStep: Promise<ShellLoginStep>;
  submitAnswers(answers: string[]): Promise<ShellLoginStep>;
}

/** The library has no event for the failure message that means "accepted, but more is needed". */
function observePartialSuccess(
  session: SshClientSession,
  onPartialSuccess: () => void,
): void {
  class ObservedFailureMessage extends AuthenticationFailureMessage {
    protected onRead(reader: SshDataReader): void {
      super.onRead(reader);
      if (this.partialSuccess) {
        onPartialSuccess();
      }
    }
  }
  session.config.messages.set(SSH_MSG_USERAUTH_FAILURE, ObservedFailureMessage);
}

function startKeepAlives(session: SshClientSession): void {
  session.onKeepAliveFailed(missedCount => {
    if (missedCount >= SHELL_MAX_MISSED_KEEP_ALIVES) {
      session.dispose();
    }
  });
  session.config.keepAliveTimeoutInSeconds = SHELL_KEEP_ALIVE_SECONDS;
}

async function authenticateUser(
  session: SshClientSession,
  username: string,
  secret: ShellSecret,
): Promise<ShellLoginStep> {
  const credentials: SshClientCredentials =
    secret.authType === 'password'
      ? { username, password: secret.password }
      : { username, publicKeys: [await loadSavedKey(secret.key.privateKey)] };
  // The library tries keyboard-interactive only when it is given the user name alone.
  const isAuthenticated =
    (await session.authenticateClient(credentials)) ||
    (await session.authenticateClient({ username }));
  if (!isAuthenticated) {
    throw new PageError('authenticationFailed');
  }
  startKeepAlives(session);
  return { status: 'authenticated' };
}

function convertChallenge(
  request: AuthenticationInfoRequestMessage,
): ShellChallenge {
  const { name = '', instruction = '', prompts = [] } = request;
  return {
    name,
    instruction,
    prompts: prompts.map(({ prompt, echo }) => ({
      text: prompt,
      isSecret: !echo,
    })),
  };
}

export function startLogin(
  session: SshClientSession,
  username: string,
  secret: ShellSecret,
): Login {
  let isSecretAccepted = false;
  let resolveStep: (step: ShellLoginStep) => void;
  let resolveAnswers: (answers: string[]) => void;

  observePartialSuccess(session, () => {
    isSecretAccepted = true;
  });
  session.onAuthenticating(event => {
    if (!event.infoRequest) {
      return;
    }
    const answers = new Promise<string[]>(resolve => {
      resolveAnswers = resolve;
    });
    event.authenticationPromise = answers.then(responses => {
      event.infoResponse = new AuthenticationInfoResponseMessage();
      event.infoResponse.responses = responses;
      // The library sends `infoResponse` only when there is no principal.
      return null;
    });
    const challenge = convertChallenge(event.infoRequest);
    resolveStep({ status: 'challenged', challenge, isSecretAccepted });
  });
  const lastStep = authenticateUser(session, username, secret);

  function waitForNextStep(): Promise<ShellLoginStep> {
    const challengeStep = new Promise<ShellLoginStep>(resolve => {
      resolveStep = resolve;
    });
    return Promise.race([challengeStep, lastStep]);
  }

  return {
    firstStep: waitForNextStep(),
    submitAnswers(answers) {
      resolveAnswers(answers);
      return waitForNextStep();
    },
  };
}

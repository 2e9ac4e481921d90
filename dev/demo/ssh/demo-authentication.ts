import ssh2, {
  type AuthContext,
  type Connection,
  type ParsedKey,
  type PublicKeyAuthContext,
} from 'ssh2';

export const DEMO_SSH_LOGIN = {
  username: 'admin',
  password: 'lanward-demo',
} as const;

export interface DemoAuthenticationState {
  authorizedKeys: ParsedKey[];
  /** When set, a valid password or key is followed by a prompt for this code. */
  oneTimeCode: string | null;
  seenUsernames: string[];
}

export function parseAuthorizedKey(authorizedKeysLine: string): ParsedKey {
  const key = ssh2.utils.parseKey(authorizedKeysLine);
  if (key instanceof Error) {
    throw key;
  }
  return key;
}

function findAuthorizedKey(
  context: PublicKeyAuthContext,
  authorizedKeys: ParsedKey[],
): ParsedKey | undefined {
  return authorizedKeys.find(key =>
    key.getPublicSSH().equals(context.key.data),
  );
}

function isValidCredential(
  context: AuthContext,
  authorizedKeys: ParsedKey[],
): boolean {
  if (context.username !== DEMO_SSH_LOGIN.username) {
    return false;
  }
  if (context.method === 'password') {
    return context.password === DEMO_SSH_LOGIN.password;
  }
  if (context.method !== 'publickey' || !context.blob || !context.signature) {
    return false;
  }
  const key = findAuthorizedKey(context, authorizedKeys);
  return (
    key?.verify(context.blob, context.signature, context.hashAlgo) === true
  );
}

/** A request without a signature only asks whether the key would be accepted. */
function isAuthorizedKeyQuery(
  context: AuthContext,
  authorizedKeys: ParsedKey[],
): boolean {
  return (
    context.method === 'publickey' &&
    !context.signature &&
    findAuthorizedKey(context, authorizedKeys) !== undefined
  );
}

export function handleAuthentication(
  connection: Connection,
  state: DemoAuthenticationState,
): void {
  let isAwaitingCode = false;

  connection.on('authentication', context => {
    state.seenUsernames.push(context.username);
    if (isAwaitingCode && context.method === 'keyboard-interactive') {
      context.prompt(
        [{ prompt: 'Verification code: ', echo: false }],
        answers =>
          answers[0] === state.oneTimeCode
            ? context.accept()
            : context.reject(['keyboard-interactive']),
      );
    } else if (isAwaitingCode) {
      context.reject(['keyboard-interactive']);
    } else if (isAuthorizedKeyQuery(context, state.authorizedKeys)) {
      context.accept();
    } else if (!isValidCredential(context, state.authorizedKeys)) {
      context.reject(['publickey', 'password']);
    } else if (state.oneTimeCode === null) {
      context.accept();
    } else {
      isAwaitingCode = true;
      context.reject(['keyboard-interactive'], true);
    }
  });
}

import { DEFAULT_SSH_PORT } from '../../constants';
import type { SavedShellHost } from '../../types';
import {
  formatHostAndPort,
  normalizeTypedText,
  parseHostInput,
  parsePortNumber,
  type HostAndPort,
  type HostInputError,
} from '../host-input';
import { straightenQuotes } from '../straight-quotes';

interface SshDestination extends HostAndPort {
  username: string | null;
}

type SshDestinationError = HostInputError | 'hasPassword' | 'hasJumpHost';

/** An optional copied prompt and `sudo`, then `ssh` and its arguments. */
const SSH_COMMAND = /^(?:[$%#>] *)?(?:sudo +)?ssh\s+(\S[^]*)$/i;
const COMMAND_WORD = /(?:[^\s"']|"[^"]*"|'[^']*')+/g;
/** Any flags, then a letter that ssh(1) gives an argument, then that argument if it is attached. */
const OPTION_WITH_ARGUMENT =
  /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const CONFIG_ASSIGNMENT = /^(\w+)[= ]+(.*)$/;
const CONFIG_KEYWORDS: Record<string, string> = {
  J: 'proxyjump',
  l: 'user',
  p: 'port',
};
/** The user name may itself contain `@`, as directory accounts do. */
const USER_AND_HOST = /^(?:ssh:\/\/)?(?:(.*)@)?([^@]*)$/i;

/** Splits on unquoted spaces, after undoing the typography of mail and word processors. */
function splitCommandWords(text: string): string[] {
  const plainText = straightenQuotes(text).replace(/[–—−]/g, '-');
  return (plainText.match(COMMAND_WORD) ?? []).map(word =>
    word.replace(/["']/g, ''),
  );
}

/** Returns the destination, and the options by their lower-case ssh_config keyword. */
function parseSshArguments(text: string) {
  const words = splitCommandWords(text);
  const options = new Map<string, string>();
  let destination = '';
  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    const [, letter, attachedArgument] = OPTION_WITH_ARGUMENT.exec(word) ?? [];
    if (letter) {
      const argument = attachedArgument || (words.shift() ?? '');
      if (letter === 'o') {
        const [, keyword = '', value = ''] =
          CONFIG_ASSIGNMENT.exec(argument) ?? [];
        options.set(keyword.toLowerCase(), value);
      } else {
        options.set(CONFIG_KEYWORDS[letter] ?? letter, argument);
      }
    } else if (!word.startsWith('-')) {
      // A second operand starts the remote command.
      if (destination) {
        break;
      }
      destination = word;
    }
  }
  return { destination, options };
}

/** Reads `host`, `user@host:port`, an `ssh://` URL or a pasted `ssh` command. */
export function parseSshDestination(
  input: string,
): SshDestination | SshDestinationError {
  const text = normalizeTypedText(input);
  const argumentText = SSH_COMMAND.exec(text)?.[1];
  const { destination, options } = argumentText
    ? parseSshArguments(argumentText)
    : { destination: text, options: new Map<string, string>() };
  if (options.has('proxyjump') || options.has('proxycommand')) {
    return 'hasJumpHost';
  }

  const [, username, hostText = destination] =
    USER_AND_HOST.exec(destination) ?? [];
  if (username?.includes(':')) {
    return 'hasPassword';
  }
  // Some other command, such as `mosh admin@nas`.
  if (username?.includes(' ') && !argumentText) {
    return 'invalidHost';
  }
  const target = parseHostInput(options.get('hostname') ?? hostText);
  if (typeof target === 'string') {
    return target;
  }
  const portText = options.get('port');
  const port = portText === undefined ? target.port : parsePortNumber(portText);
  if (portText !== undefined && port === null) {
    return 'invalidPort';
  }
  return {
    host: target.host,
    port,
    username: options.get('user') || username || null,
  };
}

export function formatSshDestination({
  username,
  address,
  port,
}: Pick<SavedShellHost, 'username' | 'address' | 'port'>): string {
  const target =
    port === DEFAULT_SSH_PORT ? address : formatHostAndPort(address, port);
  return `${username}@${target}`;
}

import { URL_SCHEME } from '../constants';
import { formatAppLink } from './app-links';
import { appendQuery, parseAppUrl } from './url-encoding';

export type VpnTarget =
  | { kind: 'shortcut'; name: string }
  | { kind: 'link'; url: string }
  | { kind: 'systemSettings' };

type VpnInputError = 'emptyName' | 'tooLong' | 'notALink' | 'unsupportedScheme';

// Several times the length of an automation app's webhook link.
export const MAX_VPN_INPUT_LENGTH = 1000;

export const SHORTCUT_EDITOR_URL = 'shortcuts://create-shortcut';

// The lookahead rejects `host:port`, whose host would read as a scheme.
const LINK_PATTERN =
  /^([a-z][a-z\d+.-]*)(:(?!\d+(?:\/|$))\/*[^\s/]\S*|:\/\/)$/i;

// These open local content, run script, start a call or message, or lead back into this app.
const UNSUPPORTED_SCHEMES = [
  URL_SCHEME,
  'content',
  'data',
  'file',
  'intent',
  'javascript',
  'mailto',
  'sms',
  'tel',
];

function parseLink(text: string): VpnTarget | VpnInputError {
  const [, typedScheme, remainder] = LINK_PATTERN.exec(text) ?? [];
  if (!typedScheme) {
    return 'notALink';
  }
  // Android matches schemes case-sensitively, and apps register them in lower case.
  const scheme = typedScheme.toLowerCase();
  return UNSUPPORTED_SCHEMES.includes(scheme)
    ? 'unsupportedScheme'
    : { kind: 'link', url: scheme + remainder };
}

/** `input` is a shortcut's name on iOS, and an optional link on Android. */
export function parseVpnInput(
  input: string,
  platform: 'ios' | 'android',
): VpnTarget | VpnInputError {
  const text = input.trim();
  if (text.length > MAX_VPN_INPUT_LENGTH) {
    return 'tooLong';
  }
  if (platform === 'ios') {
    return text ? { kind: 'shortcut', name: text } : 'emptyName';
  }
  return text ? parseLink(text) : { kind: 'systemSettings' };
}

/** Every callback returns to Lanward; `isShortcutFailureUrl` tells them apart. */
export function formatShortcutUrl(name: string): string {
  const callbackUrl = formatAppLink({ action: 'vpn' });
  const failureUrl = appendQuery(callbackUrl, { shortcut: 'failed' });
  return appendQuery('shortcuts://x-callback-url/run-shortcut', {
    name,
    'x-success': callbackUrl,
    'x-cancel': failureUrl,
    'x-error': failureUrl,
  });
}

export function isShortcutFailureUrl(url: string): boolean {
  const parsed = parseAppUrl(url);
  return parsed?.action === 'vpn' && parsed.query.get('shortcut') === 'failed';
}

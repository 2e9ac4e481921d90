import { base32nopad, base64 } from '@scure/base';
import { DEFAULT_DESKTOP_PORT } from '../../constants';
import { formatHostAndPort, parseHostInput } from '../host-input';

// Canonical padded base64 of 32 bytes.
const PIN_FORMAT = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;
// The first 100 bits of the pin.
const FINGERPRINT_LENGTH = 20;

export function isValidPin(text: string): boolean {
  return PIN_FORMAT.test(text);
}

export function formatFingerprint(pin: string): string {
  return base32nopad
    .encode(base64.decode(pin))
    .slice(0, FINGERPRINT_LENGTH)
    .replace(/(.{4})(?=.)/g, '$1 ');
}

/** Returns the canonical `https://HOST:PORT` of an address or URL, or null if it is invalid. */
export function parseDesktopUrl(address: string): string | null {
  const parsed = parseHostInput(address);
  return typeof parsed === 'string'
    ? null
    : `https://${formatHostAndPort(parsed.host, parsed.port ?? DEFAULT_DESKTOP_PORT)}`;
}

/** `HOST:PORT` of a canonical desktop URL. */
export function getDesktopAddress(desktopUrl: string): string {
  return desktopUrl.replace('https://', '');
}

/** The host of a canonical desktop URL, without port or IPv6 brackets. */
export function getDesktopHostName(desktopUrl: string): string {
  return getDesktopAddress(desktopUrl).replace(/^\[|\]?:\d+$/g, '');
}

import ipaddr from 'ipaddr.js';
import { MAX_PORT } from '../constants';

export type HostInputError = 'empty' | 'invalidHost' | 'invalidPort';

export interface HostAndPort {
  /** A lower-case host name or a bare IP address; an IPv6 zone keeps its case. */
  host: string;
  port: number | null;
}

// Leaves room for a pasted URL with a long path.
const MAX_INPUT_LENGTH = 2048;
// RFC 1035.
const MAX_HOST_NAME_LENGTH = 253;

const HOST_NAME_LABEL = /^[a-z0-9_](?:[a-z0-9_-]{0,61}[a-z0-9_])?$/;
const NUMERIC_LABEL = /^(?:\d+|0x[0-9a-f]*)$/;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const AUTHORITY = /^(?:[a-z][a-z0-9+.-]*:\/\/)?(?:[^/?#]*@)?([^/?#]*)/i;
const BRACKETED_HOST = /^\[([^\]]*:[^\]]*)\](?::(.*))?$/;

/** Folds full-width forms, and drops the invisible characters that pasted text carries. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

export function parsePortNumber(text: string): number | null {
  const port = /^\d{1,5}$/.test(text) ? Number(text) : 0;
  return port >= 1 && port <= MAX_PORT ? port : null;
}

function normalizeHost(text: string): string | null {
  if (text.includes(':')) {
    return ipaddr.IPv6.isValid(text)
      ? ipaddr.IPv6.parse(text).toString()
      : null;
  }
  const name = text.toLowerCase().replace(/\.$/, '');
  if (ipaddr.IPv4.isValidFourPartDecimal(name)) {
    return name;
  }
  const labels = name.split('.');
  // Resolvers read `1.2.3` and `010.0.0.1` as other IPv4 addresses.
  const isMalformedAddress = NUMERIC_LABEL.test(labels.at(-1) ?? '');
  const isValidName =
    name.length <= MAX_HOST_NAME_LENGTH &&
    labels.every(label => HOST_NAME_LABEL.test(label));
  return isValidName && !isMalformedAddress ? name : null;
}

function splitAuthority(authority: string): (string | undefined)[] {
  const bracketed = BRACKETED_HOST.exec(authority);
  if (bracketed) {
    // RFC 6874 writes the zone separator of a URL as `%25`.
    return [bracketed[1]?.replace(/%25(?=.)/, '%'), bracketed[2]];
  }
  const parts = authority.split(':');
  // More than one colon is a bare IPv6 address, whose last group is not a port.
  return parts.length === 2 ? parts : [authority];
}

/** Reads a host as people type or paste it: a name, an address, `host:port` or a URL. */
export function parseHostInput(input: string): HostAndPort | HostInputError {
  if (input.length > MAX_INPUT_LENGTH) {
    return 'invalidHost';
  }
  const text = normalizeTypedText(input);
  if (text === '') {
    return 'empty';
  }
  const [hostText, portText] = splitAuthority(AUTHORITY.exec(text)?.[1] ?? '');
  const host = normalizeHost(hostText ?? '');
  if (host === null) {
    return 'invalidHost';
  }
  if (!portText) {
    return { host, port: null };
  }
  const port = parsePortNumber(portText);
  return port === null ? 'invalidPort' : { host, port };
}

export function formatHostAndPort(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

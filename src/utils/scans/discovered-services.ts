import type { DiscoveredService, ResolvedService } from '../../types';
import { groupByKey } from '../arrays';
import {
  formatHostAndPort,
  parseHostInput,
  parsePortNumber,
} from '../host-input';
import {
  isIpAddress,
  isLinkLocalAddress,
  isSelfHost,
} from '../network/ip-subnet';
import { sortAddresses } from '../network/network-report';
import { foldText } from '../text-folding';

export interface DiscoveredDevice {
  key: string;
  name: string;
  host: string | null;
  model: string | null;
  services: DiscoveredService[];
}

// RFC 6763: the longest TXT string, and the largest advised TXT record.
const MAX_STRING_LENGTH = 255;
const MAX_TXT_LENGTH = 1300;
// More than a dual-stack host has on one link.
const MAX_ADDRESS_COUNT = 16;

// Control characters, and the direction marks with which one name can pose as another.
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;
const BARE_HOST = /^[\w.:%-]+$/;
// RFC 3986 path and query characters.
const URL_PATH = /^\/[\w.~!$&'()*+,;=:@%/?-]*$/;

const WEB_SCHEMES: Readonly<Record<string, string>> = {
  '_http._tcp': 'http',
  '_https._tcp': 'https',
  '_home-assistant._tcp': 'http',
};
const SSH_TYPES = ['_ssh._tcp', '_sftp-ssh._tcp'];
// The TXT keys that printers, AirPlay, HomeKit and Google Cast use.
const MODEL_KEYS = ['ty', 'model', 'md'];
const FRIENDLY_NAME_KEYS = ['fn'];

function sanitizeText(text: string): string {
  return text.slice(0, MAX_STRING_LENGTH).replace(UNSAFE_CHARACTERS, '');
}

/** Unlike typed input, an advertised host may carry no scheme, user name, port or path. */
function parseAdvertisedHost(text: string): string | null {
  const parsed = BARE_HOST.test(text) ? parseHostInput(text) : 'invalidHost';
  return typeof parsed === 'string' ||
    parsed.port !== null ||
    isSelfHost(parsed.host)
    ? null
    : parsed.host;
}

function sanitizeTxt(txt: ResolvedService['txt']): DiscoveredService['txt'] {
  const entries: DiscoveredService['txt'] = [];
  let totalLength = 0;
  for (const [rawKey, rawValue] of Object.entries(txt)) {
    const key = sanitizeText(rawKey);
    const value = sanitizeText(rawValue);
    totalLength += key.length + value.length;
    if (key !== '' && totalLength <= MAX_TXT_LENGTH) {
      entries.push([key, value]);
    }
  }
  return entries;
}

/** Any device on the network can advertise any text. `port` is 0 when it is not valid. */
export function sanitizeService(
  type: string,
  service: ResolvedService,
): DiscoveredService {
  // Android may report an address as the host.
  const hosts = [
    ...service.addresses.slice(0, MAX_ADDRESS_COUNT),
    service.host,
  ].flatMap(text => parseAdvertisedHost(text) ?? []);
  return {
    type,
    name: sanitizeText(service.name),
    hostName: hosts.find(host => !isIpAddress(host)) ?? null,
    addresses: sortAddresses(hosts.filter(isIpAddress)),
    port: parsePortNumber(String(service.port)) ?? 0,
    txt: sanitizeTxt(service.txt),
  };
}

export function getServiceKey({ type, name }: DiscoveredService): string {
  return `${name}.${type}`;
}

/** The host to connect to. An address needs no lookup, but a link-local one needs a zone. */
export function getServiceHost({
  addresses: [address],
  hostName,
}: DiscoveredService): string | null {
  return address && !isLinkLocalAddress(address)
    ? address
    : (hostName ?? address ?? null);
}

export function isSshService({ type }: DiscoveredService): boolean {
  return SSH_TYPES.includes(type);
}

function findTxtValue(
  services: readonly DiscoveredService[],
  keys: readonly string[],
): string | null {
  const entry = services
    .flatMap(({ txt }) => txt)
    .find(([key, value]) => value !== '' && keys.includes(key.toLowerCase()));
  return entry?.[1] ?? null;
}

/** Null unless the service is a web page. The advertised path cannot change the scheme or host. */
export function getServiceUrl(service: DiscoveredService): string | null {
  const scheme = WEB_SCHEMES[service.type];
  const host = getServiceHost(service);
  // Browsers reject an IPv6 zone.
  if (!scheme || host === null || host.includes('%') || service.port === 0) {
    return null;
  }
  const path = findTxtValue([service], ['path']) ?? '';
  return `${scheme}://${formatHostAndPort(host, service.port)}${URL_PATH.test(path) ? path : '/'}`;
}

function describeDevice(
  first: DiscoveredService,
  services: DiscoveredService[],
): DiscoveredDevice {
  // AirPlay audio uses `md` for its metadata types.
  const modelSources = services.filter(({ type }) => type !== '_raop._tcp');
  return {
    key: getServiceKey(first),
    name:
      findTxtValue(services, FRIENDLY_NAME_KEYS) ??
      first.hostName?.replace(/\.local$/, '') ??
      first.name,
    host: getServiceHost(first),
    model: findTxtValue(modelSources, MODEL_KEYS),
    services: services.sort((left, right) => left.port - right.port),
  };
}

/** Services that share a host name or their main address are one device. Sorted by name. */
export function groupServicesByDevice(
  services: readonly DiscoveredService[],
): DiscoveredDevice[] {
  const firstServiceByHost = new Map<string, DiscoveredService>();
  const groups = groupByKey(services, service => {
    const hosts = [service.hostName, service.addresses[0]].flatMap(
      host => host ?? [],
    );
    const first =
      hosts.map(host => firstServiceByHost.get(host)).find(Boolean) ?? service;
    hosts.forEach(host => firstServiceByHost.set(host, first));
    return first;
  });
  return [...groups]
    .map(([first, group]) => describeDevice(first, group))
    .map(device => ({
      device,
      sortKey: `${foldText(device.name)} ${device.key}`,
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ device }) => device);
}

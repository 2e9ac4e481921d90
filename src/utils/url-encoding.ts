import uri from 'fast-uri';
import { URL_SCHEME } from '../constants';

// Far above the longest link that Lanward or a desktop writes.
const MAX_APP_URL_LENGTH = 4096;

interface AppUrl {
  /** The part after `lanward://`, such as `pair`. */
  action: string;
  query: ReadonlyMap<string, string>;
}

/** Percent-encodes down to RFC 3986 unreserved characters, which no HTTP stack re-encodes. */
export function encodeUrlComponent(value: string | number): string {
  return encodeURIComponent(value).replace(
    /[!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Appends the non-null `parameters` to `path` as a query string. */
export function appendQuery(
  path: string,
  parameters: Record<string, string | number | null>,
): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === null ? [] : [`${name}=${encodeUrlComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Keeps `+` literal, since base64 values contain it. Throws on a malformed escape. */
function parseQuery(query: string): Map<string, string> {
  return new Map(
    query.split('&').map(pair => {
      const [name = '', ...valueParts] = pair.split('=');
      return [name, decodeURIComponent(valueParts.join('='))];
    }),
  );
}

/** Returns null for anything but a well-formed `lanward://` URL. */
export function parseAppUrl(text: string): AppUrl | null {
  if (text.length > MAX_APP_URL_LENGTH) {
    return null;
  }
  try {
    // `unicodeSupport` keeps fast-uri away from React Native's incorrect global `URL`.
    const { scheme, host, query, error } = uri.parse(text.trim(), {
      unicodeSupport: true,
    });
    return error || scheme?.toLowerCase() !== URL_SCHEME || !host
      ? null
      : { action: host.toLowerCase(), query: parseQuery(query ?? '') };
  } catch {
    return null;
  }
}

import { MAX_PORTS_PER_SCAN } from '../../constants';
import { normalizeTypedText, parsePortNumber } from '../host-input';

export type PortListError =
  | { error: 'empty' | 'tooMany' }
  | { error: 'notPort' | 'outOfRange' | 'reversedRange'; entry: string };

// Several times the longest way to write a full list.
const MAX_INPUT_LENGTH = 4096;

// Includes the dashes that keyboards and documents substitute for a hyphen.
const RANGE_DASH = / *[-\u2010-\u2015\u2212] */g;
const SEPARATORS = /[\s,;\u3001]+/;
const PORT_OR_RANGE = /^(\d+)(?:-(\d+))?(?:\/tcp)?$/i;

/** Reads ports and ranges, such as `22, 80 443;8000-8003`, in order and without duplicates. */
export function parsePortList(input: string): number[] | PortListError {
  if (input.length > MAX_INPUT_LENGTH) {
    return { error: 'tooMany' };
  }
  const entries = normalizeTypedText(input)
    .replace(RANGE_DASH, '-')
    .split(SEPARATORS)
    .filter(Boolean);
  const ports = new Set<number>();
  for (const entry of entries) {
    const [, firstText, lastText] = PORT_OR_RANGE.exec(entry) ?? [];
    if (firstText === undefined) {
      return { error: 'notPort', entry };
    }
    const firstPort = parsePortNumber(firstText);
    const lastPort = parsePortNumber(lastText ?? firstText);
    if (firstPort === null || lastPort === null) {
      return { error: 'outOfRange', entry };
    }
    if (lastPort < firstPort) {
      return { error: 'reversedRange', entry };
    }
    for (let port = firstPort; port <= lastPort; port += 1) {
      ports.add(port);
      if (ports.size > MAX_PORTS_PER_SCAN) {
        return { error: 'tooMany' };
      }
    }
  }
  return ports.size > 0 ? [...ports] : { error: 'empty' };
}

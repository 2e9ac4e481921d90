import { PAIRING_CODE_LENGTH } from '../../constants';
import type { PairingOffer } from '../../types';
import { parseAppUrl } from '../url-encoding';
import { isValidPin, parseDesktopUrl } from './desktop-address';

/** `foreign`: not a pairing link at all. `malformed`: one with a missing or invalid field. */
export type PairingLinkError = 'foreign' | 'malformed';

export function isValidPairingCode(code: string): boolean {
  return code.length === PAIRING_CODE_LENGTH && /^\d+$/.test(code);
}

export function parsePairingLink(
  text: string,
): PairingOffer | PairingLinkError {
  const link = parseAppUrl(text);
  if (link?.action !== 'pair') {
    return 'foreign';
  }
  const lanUrl = parseDesktopUrl(link.query.get('lan') ?? '');
  const meshAddress = link.query.get('mesh');
  const meshUrl = meshAddress ? parseDesktopUrl(meshAddress) : null;
  const certPinSha256 = link.query.get('pin') ?? '';
  const code = link.query.get('code') ?? '';
  if (
    lanUrl === null ||
    (meshAddress && meshUrl === null) ||
    !isValidPin(certPinSha256) ||
    !isValidPairingCode(code)
  ) {
    return 'malformed';
  }
  return { lanUrl, meshUrl, certPinSha256, code };
}

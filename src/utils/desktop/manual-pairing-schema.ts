import type { TFunction } from 'i18next';
import * as v from 'valibot';
import type { PairingOffer } from '../../types';
import { normalizeTypedText, parseHostInput } from '../host-input';
import { parseDesktopUrl } from './desktop-address';
import { isValidPairingCode, parsePairingLink } from './pairing-link';

/** The offer of a pairing link pasted as the address, or null. */
export function parsePastedOffer(address: string): PairingOffer | null {
  const offer = parsePairingLink(normalizeTypedText(address));
  return typeof offer === 'string' ? null : offer;
}

function findAddressError(address: string) {
  const offer = parsePairingLink(normalizeTypedText(address));
  if (offer !== 'foreign') {
    return offer === 'malformed' ? offer : null;
  }
  const target = parseHostInput(address);
  return typeof target === 'string' ? target : null;
}

/** Its output is a whole offer for a pasted link, and lacks the pin for a typed address. */
export function createManualPairingSchema(t: TFunction) {
  return v.pipe(
    v.object({
      address: v.pipe(
        v.string(),
        v.rawCheck(({ dataset, addIssue }) => {
          const error = dataset.typed && findAddressError(dataset.value);
          if (error) {
            addIssue({ message: t(`pairing.manual.addressError.${error}`) });
          }
        }),
      ),
      code: v.string(),
    }),
    v.forward(
      v.check(
        ({ address, code }) =>
          isValidPairingCode(code) || parsePastedOffer(address) !== null,
        t('pairing.manual.codeError'),
      ),
      ['code'],
    ),
    v.transform(
      ({ address, code }) =>
        parsePastedOffer(address) ?? {
          lanUrl: parseDesktopUrl(address)!,
          meshUrl: null,
          certPinSha256: null,
          code,
        },
    ),
  );
}

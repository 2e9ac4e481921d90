import type { TFunction } from 'i18next';
import type { Failure } from '../../types';

/** Two failures have their own wording before a pairing exists. */
export function describePairingFailure(t: TFunction, failure: Failure) {
  const key =
    failure === 'licenceInactive' || failure === 'pinMismatch'
      ? (`pairing.failure.${failure}` as const)
      : (`failure.${failure}` as const);
  return { title: t(`${key}.title`), advice: t(`${key}.advice`) };
}

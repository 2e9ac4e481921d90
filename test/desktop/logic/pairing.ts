import * as v from 'valibot';
import { generateDigits } from '../random';
import { MINUTE_MS } from '../time';
import type { DesktopReply, DesktopRequest } from '../wire-types';
import { ApiError, parseJsonBody } from './api-error';
import { createDevice, verifyRequest } from './authentication';
import { buildReply } from './envelope';
import { closeSubscriptions } from './live-feed';
import { writeLog, type DesktopState, type PairingCode } from './state';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_WRONG_TRY_COUNT = 5;

const PAIR_BODY_SCHEMA = v.object({
  code: v.string(),
  // Padded base64 of 32 bytes.
  publicKey: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{43}=$/)),
  deviceName: v.pipe(v.string(), v.nonEmpty()),
});

export interface PairingOffer {
  code: string;
  /** The text of the QR code. */
  link: string;
  expiresAt: number;
}

function isCodeValid(state: DesktopState, pairingCode: PairingCode): boolean {
  return (
    state.now() < pairingCode.expiresAt &&
    pairingCode.wrongTryCount < MAX_WRONG_TRY_COUNT
  );
}

function buildOffer(
  { host }: DesktopState,
  { code, expiresAt }: PairingCode,
): PairingOffer {
  const query = new URLSearchParams({
    lan: host.lanUrl.replace('https://', ''),
    ...(host.meshUrl && { mesh: host.meshUrl.replace('https://', '') }),
    pin: host.certPinSha256,
    code,
  });
  return { code, expiresAt, link: `lanward://pair?${query}` };
}

/** Replaces any earlier code. */
export function issuePairingCode(state: DesktopState): PairingOffer {
  state.pairingCode = {
    code: generateDigits(state.random, 8, 10),
    expiresAt: state.now() + CODE_LIFETIME_MS,
    wrongTryCount: 0,
    usedByKeyId: null,
  };
  return buildOffer(state, state.pairingCode);
}

/** The current code, or a new one if that is used, expired or locked by wrong tries. */
export function getPairingOffer(state: DesktopState): PairingOffer {
  const { pairingCode } = state;
  return pairingCode?.usedByKeyId === null && isCodeValid(state, pairingCode)
    ? buildOffer(state, pairingCode)
    : issuePairingCode(state);
}

function redeemCode(state: DesktopState, code: string, keyId: string): boolean {
  const redeemedCode = state.redeemedCodesByKeyId.get(keyId);
  if (redeemedCode?.code === code && state.now() < redeemedCode.expiresAt) {
    return true;
  }
  const { pairingCode } = state;
  if (pairingCode?.usedByKeyId !== null || !isCodeValid(state, pairingCode)) {
    return false;
  }
  if (pairingCode.code !== code) {
    pairingCode.wrongTryCount += 1;
    return false;
  }
  pairingCode.usedByKeyId = keyId;
  state.redeemedCodesByKeyId.set(keyId, pairingCode);
  return true;
}

export function pairDevice(
  state: DesktopState,
  request: DesktopRequest,
): DesktopReply {
  const { code, publicKey, deviceName } = parseJsonBody(
    PAIR_BODY_SCHEMA,
    request.body,
  );
  const device = createDevice(Buffer.from(publicKey, 'base64'), deviceName);
  verifyRequest(state, request, device);
  if (state.faults.licenceLapsed) {
    throw new ApiError('licenceInactive');
  }
  if (!redeemCode(state, code, device.keyId)) {
    writeLog(state, `Refused a pairing code from ${deviceName}`);
    throw new ApiError('codeNotAccepted');
  }
  if (!state.devices.has(device.keyId)) {
    state.devices.set(device.keyId, device);
    writeLog(state, `Paired with ${deviceName}`);
  }
  return buildReply(state, device.keyId, { host: state.host });
}

export function removeDevice(state: DesktopState, keyId: string): void {
  const device = state.devices.get(keyId);
  if (device) {
    state.devices.delete(keyId);
    state.redeemedCodesByKeyId.delete(keyId);
    closeSubscriptions(state, keyId);
    writeLog(state, `Unpaired ${device.name}`);
  }
}

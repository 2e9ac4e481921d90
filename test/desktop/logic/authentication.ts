import { createHash, createPublicKey, verify } from 'node:crypto';
import type { DesktopRequest } from '../wire-types';
import { ApiError } from './api-error';
import type { DesktopState, Device } from './state';

const MAX_CLOCK_SKEW_MS = 60_000;

function getHeader(request: DesktopRequest, lowerCaseName: string): string {
  const value = Object.entries(request.headers).find(
    ([name]) => name.toLowerCase() === lowerCaseName,
  )?.[1];
  if (typeof value !== 'string') {
    throw new ApiError('badSignature');
  }
  return value;
}

export function createDevice(rawPublicKey: Buffer, name: string): Device {
  return {
    keyId: createHash('sha256').update(rawPublicKey).digest('hex').slice(0, 32),
    name,
    publicKey: createPublicKey({
      format: 'jwk',
      key: {
        kty: 'OKP',
        crv: 'Ed25519',
        x: rawPublicKey.toString('base64url'),
      },
    }),
  };
}

export function verifyRequest(
  state: DesktopState,
  request: DesktopRequest,
  device: Device,
): void {
  const timestamp = getHeader(request, 'x-timestamp');
  const signature = Buffer.from(getHeader(request, 'x-signature'), 'base64');
  const signedText =
    request.method + request.pathWithQuery + timestamp + (request.body ?? '');
  if (
    getHeader(request, 'x-device-key-id') !== device.keyId ||
    !/^\d{13}$/.test(timestamp) ||
    !verify(null, Buffer.from(signedText), device.publicKey, signature)
  ) {
    throw new ApiError('badSignature');
  }
  if (
    state.faults.clockSkew ||
    Math.abs(state.now() - Number(timestamp)) > MAX_CLOCK_SKEW_MS
  ) {
    throw new ApiError('clockSkew');
  }
}

export function authenticateRequest(
  state: DesktopState,
  request: DesktopRequest,
): Device {
  const device = state.devices.get(getHeader(request, 'x-device-key-id'));
  if (!device) {
    throw new ApiError('unknownDevice');
  }
  verifyRequest(state, request, device);
  return device;
}

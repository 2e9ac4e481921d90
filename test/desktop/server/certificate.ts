import { createHash, X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const FINGERPRINT_BIT_COUNT = 100;

export interface Certificate {
  /** PEM. */
  key: string;
  /** PEM. */
  cert: string;
  pin: string;
}

export async function generateCertificate(): Promise<Certificate> {
  const { private: key, cert } = await generate(
    [{ name: 'commonName', value: 'localhost' }],
    {
      keyType: 'ec',
      curve: 'P-256',
      algorithm: 'sha256',
    },
  );
  const publicKeyInfo = new X509Certificate(cert).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  return {
    key,
    cert,
    pin: createHash('sha256').update(publicKeyInfo).digest('base64'),
  };
}

/** The first 100 bits of `pin`, as five groups of four base32 characters. */
export function formatFingerprint(pin: string): string {
  return [...Buffer.from(pin, 'base64')]
    .map(byte => byte.toString(2).padStart(8, '0'))
    .join('')
    .slice(0, FINGERPRINT_BIT_COUNT)
    .replace(/.{5}/g, bits => BASE32_ALPHABET.charAt(parseInt(bits, 2)))
    .replace(/.{4}(?!$)/g, '$& ');
}

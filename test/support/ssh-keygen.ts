import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function runSshKeygen(args: string[], input = ''): string {
  return execFileSync('ssh-keygen', args, { encoding: 'utf8', input }).trim();
}

export function getSshKeygenFingerprint(publicKeyLine: string): string {
  return runSshKeygen(['-l', '-f', '-'], publicKeyLine).split(' ')[1]!;
}

/** `options` are ssh-keygen's, such as `-t rsa -m PEM`. */
export function generateSshKey(options: string, passphrase = '') {
  const directory = mkdtempSync(path.join(tmpdir(), 'lanward-key-'));
  const file = path.join(directory, 'key');
  runSshKeygen([
    ...options.split(' '),
    '-C',
    'lanward',
    '-N',
    passphrase,
    '-f',
    file,
  ]);
  const privateKey = readFileSync(file, 'utf8');
  const publicKeyLine = readFileSync(`${file}.pub`, 'utf8').trim();
  rmSync(directory, { recursive: true });
  return { privateKey, publicKeyLine };
}

import { KeyData } from '@microsoft/dev-tunnels-ssh-keys';
import { Buffer } from 'buffer';
import { MAX_PASTED_KEY_LENGTH } from '../../constants';
import type { KeyImportFailure } from '../../types';
import { KeyImportError } from './key-import-error';

const BEGIN_PATTERN = /BEGIN ((?:[A-Z0-9]+ ){0,2}PRIVATE KEY) ?-+/g;
const PUBLIC_KEY_PATTERN =
  /(?:ssh|ecdsa)-[\w@.-]{1,60} AAAA|BEGIN (?:\w+ )?PUBLIC KEY/;
const ENCRYPTION_HEADERS_PATTERN =
  /Proc-Type: ?4, ?ENCRYPTED ?DEK-Info: ?([\w-]+,[0-9A-Fa-f]{16,32})/;
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

/** Undoes what editors, mail, chat and JSON do to a key, and leaves single spaces. */
function normalizeText(text: string): string {
  return text
    .replace(/\p{Format}/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/(?:\\[rn]|[\s>])+/g, ' ');
}

function classifyNonPemText(text: string): KeyImportFailure {
  if (text.includes('PuTTY-User-Key-File')) {
    return 'puttyFormat';
  }
  if (text.includes('PRIVATE KEY-')) {
    return 'truncated';
  }
  return PUBLIC_KEY_PATTERN.test(text) ? 'publicKey' : 'notAKey';
}

/** Finds the one PEM private key in `pastedText`. */
export function extractPemBlock(pastedText: string): KeyData {
  if (pastedText.length > MAX_PASTED_KEY_LENGTH) {
    throw new KeyImportError('tooLarge');
  }
  const text = normalizeText(pastedText);
  const [begin, secondBegin] = text.matchAll(BEGIN_PATTERN);
  if (!begin) {
    throw new KeyImportError(classifyNonPemText(text));
  }
  if (secondBegin) {
    throw new KeyImportError('multipleKeys');
  }
  const [beginLine, label] = begin;
  if (label === 'SSH2 ENCRYPTED PRIVATE KEY') {
    throw new KeyImportError('sshComFormat');
  }
  const endIndex = text.indexOf(`END ${label}`, begin.index);
  if (endIndex < 0) {
    throw new KeyImportError('truncated');
  }
  const body = text.slice(begin.index + beginLine.length, endIndex);
  const base64Data = body
    .replace(ENCRYPTION_HEADERS_PATTERN, '')
    .replace(/[ -]/g, '');
  if (!BASE64_PATTERN.test(base64Data)) {
    throw new KeyImportError('corrupt');
  }
  const block = new KeyData(label, Buffer.from(base64Data, 'base64'));
  const encryptionInfo = ENCRYPTION_HEADERS_PATTERN.exec(body)?.[1];
  if (encryptionInfo) {
    block.headers.set('DEK-Info', encryptionInfo);
  }
  return block;
}

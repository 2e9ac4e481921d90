import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';

/** A minimal phone that signs requests and passes them to `send`. */
export function createSigningClient(send) {
  const keyPair = generateKeyPairSync('ed25519');
  const rawPublicKey = keyPair.publicKey
    .export({ type: 'spki', format: 'der' })
    .subarray(-32);
  const keyId = createHash('sha256')
    .update(rawPublicKey)
    .digest('hex')
    .slice(0, 32);

  function signRequest(method, pathWithQuery, json?, timestamp = Date.now()) {
    const body = json === undefined ? '' : JSON.stringify(json);
    const signature = sign(
      null,
      Buffer.from(method + pathWithQuery + timestamp + body),
      keyPair.privateKey,
    );
    const headers = {
      'X-Device-Key-Id': keyId,
      'X-Timestamp': String(timestamp),
      'X-Signature': signature.toString('base64'),
    };
    return { method, pathWithQuery, headers, body };
  }

  async function sendRequest(request) {
    const { status, body } = await send(request);
    return { status, body: JSON.parse(body) };
  }

  return {
    keyId,
    signRequest,
    sendRequest,
    pair: code =>
      sendRequest(
        signRequest('POST', '/pair', {
          code,
          publicKey: rawPublicKey.toString('base64'),
          deviceName: 'Test phone',
        }),
      ),
    unpair: () => sendRequest(signRequest('DELETE', '/pair')),
    get: pathWithQuery => sendRequest(signRequest('GET', pathWithQuery)),
    sendCommand: (path, fields = {}) =>
      sendRequest(
        signRequest('POST', path, {
          commandId: randomUUID(),
          notAfter: new Date(Date.now() + 60_000).toISOString(),
          ...fields,
        }),
      ),
  };
}

export function buildErrorReply(status, error) {
  return { status, body: { error } };
}

import type { World } from '../world/create-world';

/** A request may reach only the desktop that holds the key that signed it. */
export function startPinOracle({ context, network }: World) {
  network.disclosures.subscribe(({ peer, request }) => {
    const { method, pathWithQuery, headers } = request;
    const isIntendedPeer =
      peer !== 'stranger' &&
      (pathWithQuery === '/pair'
        ? request.body?.includes(peer.logic.getPairingOffer().code)
        : peer.ownsKey(headers['X-Device-Key-Id']));
    if (!isIntendedPeer) {
      context.reportViolation(
        'pin',
        `${method} ${pathWithQuery} reached ${peer === 'stranger' ? peer : peer.id}`,
      );
    }
  });
}

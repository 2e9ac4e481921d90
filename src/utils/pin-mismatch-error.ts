/** The TLS handshake was refused, so no request byte was sent. */
export class PinMismatchError extends Error {
  readonly presentedPin: string;

  constructor(presentedPin: string) {
    super(`TLS peer presented unpinned key sha256/${presentedPin}`);
    this.name = 'PinMismatchError';
    this.presentedPin = presentedPin;
  }
}

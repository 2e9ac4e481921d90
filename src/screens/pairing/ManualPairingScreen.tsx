export function ManualPairingScreen() {
  return null;
}

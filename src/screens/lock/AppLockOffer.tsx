export function AppLockOffer() {
  return null;
}

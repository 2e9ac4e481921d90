export function PowerScreen() {
  return null;
}

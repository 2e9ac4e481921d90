export function NetworkCheckScreen() {
  return null;
}

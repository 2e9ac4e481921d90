export function VpnScreen() {
  return null;
}

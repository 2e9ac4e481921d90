export function PortCheckScreen() {
  return null;
}

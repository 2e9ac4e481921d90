export function ScanDetailScreen() {
  return null;
}

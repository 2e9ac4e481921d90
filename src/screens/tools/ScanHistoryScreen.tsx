export function ScanHistoryScreen() {
  return null;
}

export function DesktopDetailScreen() {
  return null;
}

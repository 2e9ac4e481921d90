export function NodeDetailScreen() {
  return null;
}

export function ShellHostFormScreen() {
  return null;
}

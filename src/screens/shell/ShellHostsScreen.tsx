export function ShellHostsScreen() {
  return null;
}

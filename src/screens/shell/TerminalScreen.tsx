export function TerminalScreen() {
  return null;
}

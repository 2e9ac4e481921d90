export function HostHelperScreen() {
  return null;
}

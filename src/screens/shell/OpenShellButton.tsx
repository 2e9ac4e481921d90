export function OpenShellButton(_props: { hostId: string; nodeId: string }) {
  return null;
}

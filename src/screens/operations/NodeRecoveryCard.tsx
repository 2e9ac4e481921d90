export function NodeRecoveryCard(_props: { hostId: string; nodeId: string }) {
  return null;
}

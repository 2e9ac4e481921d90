export function AskAboutButton(
  _props: { hostId: string } & ({ nodeId: string } | { incidentId: string }),
) {
  return null;
}

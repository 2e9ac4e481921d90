import {
  buildAttentionItem,
  buildNode,
  buildPlace,
  buildPowerTarget,
  MINUTE_MS,
  toIsoTime,
} from '../desktop';

/** One site: a gateway with two nodes behind it, a NAS and a camera on one outlet, and a PDU behind a switch. */
export function buildOperationsFleet() {
  const buildOutlet = (outletNumber: number, protectsNodeIds: string[]) =>
    buildPowerTarget({
      id: `outlet-${outletNumber}`,
      name: `Outlet ${outletNumber}`,
      placeId: 'harbour',
      controllerNodeId: 'pdu',
      protectsNodeIds,
    });
  return {
    places: [buildPlace({ id: 'harbour', name: 'Harbour Dental' })],
    nodes: [
      { id: 'gateway' },
      { id: 'reception', parentId: 'gateway' },
      { id: 'xray', parentId: 'gateway', health: 'down' as const },
      { id: 'nas' },
      { id: 'camera' },
      { id: 'switch' },
      { id: 'pdu', parentId: 'switch' },
    ].map(fields => buildNode({ ...fields, placeId: 'harbour' })),
    power: [
      buildOutlet(1, ['gateway']),
      buildOutlet(2, ['nas', 'camera']),
      buildOutlet(3, ['switch']),
    ],
    attention: [
      buildAttentionItem({
        id: 'approval',
        nodeId: 'nas',
        detail: 'docker restart reports',
        expiresAt: toIsoTime(Date.now() + 14.9 * MINUTE_MS),
      }),
    ],
  };
}

import pMap from 'p-map';
import { PROBE_CONCURRENCY } from '../../constants';
import type { FleetNode, SiteProbe, SiteReport, SiteTarget } from '../../types';
import { getSiteTarget, isTargetUp } from '../../utils';
import type { ScanTask } from './scan-runner-service';
import { probePort, type ProbeAdapters } from './tcp-probe';

/** Most informative first. A local failure outranks silence, as that port might have answered. */
const OUTCOME_RANK: Record<SiteProbe['outcome'], number> = {
  open: 0,
  refused: 1,
  unknownHost: 2,
  other: 3,
  noRoute: 4,
  timeout: 5,
};

interface ProbeJob {
  target: SiteTarget;
  port: number;
  portIndex: number;
  /** Shared by the jobs of one target. */
  finishedProbes: SiteProbe[];
}

/** Every first port precedes every second one, so most second ports are never dialled. */
function listProbeJobs(targets: readonly SiteTarget[]): ProbeJob[] {
  return targets
    .flatMap(target => {
      const finishedProbes: SiteProbe[] = [];
      return target.ports.map((port, portIndex) => ({
        target,
        port,
        portIndex,
        finishedProbes,
      }));
    })
    .sort((left, right) => left.portIndex - right.portIndex);
}

export function createSiteScan(
  adapters: ProbeAdapters,
  nodes: readonly FleetNode[],
): ScanTask<SiteReport> {
  const targets = nodes.flatMap(node => getSiteTarget(node) ?? []);
  const unaddressedNodeIds = new Set(nodes.map(node => node.id));
  targets.forEach(({ nodeId }) => unaddressedNodeIds.delete(nodeId));
  const probesByNodeId = new Map<string, SiteProbe>();

  return {
    getResult: () => ({
      targetCount: targets.length,
      unaddressedNodeIds,
      probesByNodeId: new Map(probesByNodeId),
    }),
    async run(signal, onProgress) {
      async function runJob({ target, port, finishedProbes }: ProbeJob) {
        if (probesByNodeId.has(target.nodeId)) {
          return;
        }
        const probe = await probePort(
          adapters,
          { host: target.host, port },
          signal,
        );
        if (!probe || probesByNodeId.has(target.nodeId)) {
          return;
        }
        finishedProbes.push({ ...probe, target });
        const bestProbe = finishedProbes.reduce((best, candidate) =>
          OUTCOME_RANK[candidate.outcome] < OUTCOME_RANK[best.outcome]
            ? candidate
            : best,
        );
        if (
          isTargetUp(bestProbe) ||
          finishedProbes.length === target.ports.length
        ) {
          probesByNodeId.set(target.nodeId, bestProbe);
          onProgress();
        }
      }
      await pMap(listProbeJobs(targets), runJob, {
        concurrency: PROBE_CONCURRENCY,
      });
    },
  };
}

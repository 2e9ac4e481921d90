import { createDiscoveryScan, createPortScan } from '../../../src/services';
import { startScan } from '../../support/scans';
import { createTestPhone } from '../../support/test-phone';

/** Runs inside the client namespace. Each scan starts as soon as the previous one has finished. */
async function runScans(scanRequests) {
  const { phone } = createTestPhone({ allowNonLoopback: true });
  const finalStates = [];
  for (const { kind, host, ports, platform } of scanRequests) {
    const task =
      kind === 'ports'
        ? createPortScan(phone, host, ports)
        : createDiscoveryScan({ ...phone, platform });
    finalStates.push(await startScan<unknown>(phone, task).finalState);
  }
  console.log(JSON.stringify(finalStates));
}

void runScans(JSON.parse(process.argv[2]));

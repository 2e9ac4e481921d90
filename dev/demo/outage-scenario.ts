import { toIsoTime } from '../../test/desktop';
import { updateUpsReadings, type RunningFirm } from './start-firm';

const UPS_ID = 'harbour-ups';
const GATEWAY_ID = 'harbour-gw';
// The UPS must report first, because the app names power as the cause only on that evidence.
const GATEWAY_FAILURE_DELAY_MS = 1_000;

/** A power cut at Harbour Dental that hangs its gateway. A power cycle also revives the gateway. */
export function createOutageScenario({
  firm,
  server: { desktop },
  now,
  getNodeState,
  setNodeState,
  scheduleTask,
}: RunningFirm) {
  function isOutageActive(): boolean {
    return Boolean(desktop.getRow('power', UPS_ID)?.onBatterySince);
  }

  function setOnBattery(isOnBattery: boolean): void {
    desktop.writeLog(
      `Rack UPS at Harbour Dental is on ${isOnBattery ? 'battery' : 'mains'}`,
    );
    desktop.batchChanges(() => {
      desktop.updateRow('power', UPS_ID, {
        onBatterySince: isOnBattery ? toIsoTime(now()) : null,
      });
      updateUpsReadings(firm, desktop, now());
    });
  }

  return {
    isOutageActive,
    startOutage(): void {
      if (isOutageActive()) {
        return;
      }
      setOnBattery(true);
      scheduleTask(GATEWAY_FAILURE_DELAY_MS, () => {
        if (isOutageActive() && getNodeState(GATEWAY_ID) !== 'off') {
          setNodeState(GATEWAY_ID, 'hung');
        }
      });
    },
    endOutage(): void {
      if (!isOutageActive()) {
        return;
      }
      setOnBattery(false);
      if (getNodeState(GATEWAY_ID) === 'hung') {
        setNodeState(GATEWAY_ID, 'running');
      }
    },
  };
}

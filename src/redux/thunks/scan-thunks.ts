import { nanoid } from '@reduxjs/toolkit';
import type { ScanReport, ScanResult } from '../../types';
import { scanResultAdded } from '../reducers/scan-history-slice';
import { selectNetworkReport } from '../selectors/scan-selectors';
import type { Thunk } from '../store/store-types';

/** Adds the report of a complete scan to the history. */
export function saveScanReport(report: ScanReport): Thunk<ScanResult> {
  return (dispatch, getState, { phone }) => {
    const network = selectNetworkReport(getState());
    const target =
      report.kind === 'ports'
        ? report.payload.host
        : (network?.wifiName ?? network?.subnets[0] ?? '');
    const at = new Date(phone.clock.getWallTimeMs()).toISOString();
    return dispatch(scanResultAdded({ ...report, id: nanoid(), target, at }))
      .payload;
  };
}

import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { sendHostAction } from '../redux';
import { createHostHelper } from '../services';
import type {
  HostAction,
  HostActionOutcome,
  HostHelper,
  HostReport,
  ShellConnection,
} from '../types';
import { usePhone } from './useServices';
import { useStoreDispatch } from './useStoreSelector';

/** Read one at a time, as hardened servers allow few channels. Processes take a second to sample. */
const SECTION_ORDER = [
  'overview',
  'services',
  'containers',
  'disks',
  'processes',
] as const;

export interface HostActionProgress {
  action: HostAction;
  /** Null while the action runs. */
  outcome: HostActionOutcome | null;
}

function useHostReport(helper: HostHelper | undefined) {
  const { clock } = usePhone();
  const [report, setReport] = useState<HostReport>({});
  const [checkedAtMs, setCheckedAtMs] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const currentRefresh = useRef<AbortController>(null);

  const refresh = useCallback(async () => {
    if (!helper) {
      return;
    }
    currentRefresh.current?.abort();
    currentRefresh.current = new AbortController();
    const { signal } = currentRefresh.current;
    const startedAtMs = clock.getWallTimeMs();
    setIsRefreshing(true);
    for (const name of SECTION_ORDER) {
      const result = await helper.readSection(name);
      if (signal.aborted) {
        return;
      }
      setReport(previous => ({ ...previous, [name]: result }));
    }
    setCheckedAtMs(startedAtMs);
    setIsRefreshing(false);
  }, [clock, helper]);

  useEffect(() => {
    if (helper) {
      // Figures from an earlier connection may predate a reboot.
      setReport({});
      setCheckedAtMs(clock.getWallTimeMs());
      void refresh();
    }
  }, [clock, helper, refresh]);

  return { report, checkedAtMs, isRefreshing, refresh };
}

/** Reads the report on each new `connection`, and keeps the last one after it closes. */
export function useHostHelper(
  shellHostId: string,
  connection: ShellConnection | undefined,
) {
  const dispatch = useStoreDispatch();
  const helper = useMemo(
    () => connection && createHostHelper(connection),
    [connection],
  );
  const hostReport = useHostReport(helper);
  const [progress, setProgress] = useState<HostActionProgress | null>(null);
  // State would not stop a second tap that arrives before the next render.
  const isSending = useRef(false);

  async function sendAction(action: HostAction, typedName: string) {
    if (!helper || isSending.current) {
      return;
    }
    isSending.current = true;
    setProgress({ action, outcome: null });
    const outcome = await dispatch(
      sendHostAction(helper, { shellHostId, action, typedName }),
    );
    isSending.current = false;
    setProgress({ action, outcome });
    if (action.kind === 'restart' && outcome.status !== 'unknown') {
      await hostReport.refresh();
    }
  }

  return {
    ...hostReport,
    helper,
    progress,
    isActionRunning: progress?.outcome === null,
    sendAction,
    dismissOutcome: () => setProgress(null),
  };
}

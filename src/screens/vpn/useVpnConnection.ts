import { useEffect, useState } from 'react';
import { useStoreDispatch } from '../../hooks';
import { connectVpn, type VpnProblem } from '../../redux';
import type { VpnTarget } from '../../utils';

export function useVpnConnection() {
  const dispatch = useStoreDispatch();
  const [activeTarget, setActiveTarget] = useState<VpnTarget | null>(null);
  const [problem, setProblem] = useState<VpnProblem | null>(null);

  useEffect(() => {
    if (!activeTarget) {
      return;
    }
    const controller = new AbortController();
    void dispatch(connectVpn(activeTarget, controller.signal)).then(result => {
      if (!controller.signal.aborted) {
        setProblem(result);
        setActiveTarget(null);
      }
    });
    return () => controller.abort();
  }, [activeTarget, dispatch]);

  return {
    connect: setActiveTarget,
    isConnecting: activeTarget !== null,
    problem: activeTarget ? null : problem,
  };
}

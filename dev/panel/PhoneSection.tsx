import { ActivityCard } from './ActivityCard';
import { AppCard } from './AppCard';
import { ClockCard, DeviceFaultsCard, PermissionsCard } from './DeviceCards';
import { SurroundingsCard } from './SurroundingsCard';
import type { PanelProps } from './usePanel';
import { WidgetsCard } from './WidgetsCard';

export function PhoneSection({ panel }: PanelProps) {
  const { app } = panel;
  return (
    <section className="section" aria-label="Phone">
      <div className="section-heading">
        <h2>Phone</h2>
      </div>
      {app ? (
        <>
          <SurroundingsCard panel={panel} />
          <AppCard panel={panel} app={app} />
          <PermissionsCard panel={panel} app={app} />
          <ClockCard panel={panel} app={app} />
          <DeviceFaultsCard panel={panel} app={app} />
          <WidgetsCard panel={panel} app={app} />
          <ActivityCard panel={panel} app={app} />
        </>
      ) : (
        <p className="hint">
          The app is starting. The first start compiles its libraries.
        </p>
      )}
    </section>
  );
}

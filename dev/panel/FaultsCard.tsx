import { DAY_MS } from '../../src/constants';
import type { Faults } from '../../test/desktop';
import { Card, Switch } from './controls';

interface FaultSwitch {
  name: keyof Faults;
  label: string;
  /** For a fault that is not a boolean. */
  values?: { on: number; off: number | null };
}

const COMMON_FAULTS: FaultSwitch[] = [
  { name: 'forbidCommands', label: 'Refuse commands (403)' },
  { name: 'licenceLapsed', label: 'Licence lapsed' },
  { name: 'clockSkew', label: 'Reject for clock skew' },
  { name: 'otherCertificate', label: 'Different certificate' },
  { name: 'allProbesStopped', label: 'Probes stopped' },
  { name: 'silentLan', label: 'Silent LAN route' },
  { name: 'loseReplies', label: 'Lose command replies' },
];

const OTHER_FAULTS: FaultSwitch[] = [
  { name: 'loseRequests', label: 'Lose command requests' },
  { name: 'silentMesh', label: 'Silent mesh route' },
  { name: 'otherCertificateOnLan', label: 'A stranger at the LAN address' },
  { name: 'forbidReads', label: 'Refuse reads (403)' },
  {
    name: 'replyDelayMs',
    label: 'Delay replies by 2 s',
    values: { on: 2000, off: 0 },
  },
  { name: 'truncatedJson', label: 'Cut replies short' },
  { name: 'htmlPage', label: 'Answer with a web page' },
  {
    name: 'checkedAtAgeMs',
    label: 'Checks are 14 days old',
    values: { on: 14 * DAY_MS, off: null },
  },
  { name: 'noSocket', label: 'No live socket' },
  { name: 'silentSocket', label: 'Silent live socket' },
  { name: 'dropFrames', label: 'Drop live updates' },
  { name: 'minimal', label: 'Send no optional fields' },
];

interface FaultsCardProps {
  faults: Faults;
  onChange(faults: Partial<Faults>): Promise<void>;
}

export function FaultsCard({ faults, onChange }: FaultsCardProps) {
  function renderSwitch({ name, label, values }: FaultSwitch) {
    const { on, off } = values ?? { on: true, off: false };
    return (
      <Switch
        key={name}
        label={label}
        isOn={faults[name] !== off}
        onChange={isOn => onChange({ [name]: isOn ? on : off })}
      />
    );
  }

  const otherActiveCount = OTHER_FAULTS.filter(
    ({ name }) => faults[name],
  ).length;
  return (
    <Card title="Faults">
      {COMMON_FAULTS.map(renderSwitch)}
      <details>
        <summary>
          More faults{otherActiveCount > 0 && ` (${otherActiveCount} on)`}
        </summary>
        {OTHER_FAULTS.map(renderSwitch)}
      </details>
    </Card>
  );
}

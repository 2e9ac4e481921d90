import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants';
import type { DevicePermission } from '../../src/types';
import { Card, Select, Switch } from './controls';
import type { PhonePanelProps } from './usePanel';

const PERMISSION_LABELS: [DevicePermission, string][] = [
  ['camera', 'Camera'],
  ['location', 'Location'],
  ['notifications', 'Notifications'],
];

const CLOCK_STEPS: [string, number][] = [
  ['−1 hour', -HOUR_MS],
  ['+15 min', 15 * MINUTE_MS],
  ['+1 hour', HOUR_MS],
  ['+1 day', DAY_MS],
];

/** A user changes a permission or the clock in the system settings, so the app leaves and returns. */
function changeInSettings(
  { lifecycle }: PhonePanelProps['app']['controls'],
  applyChange: () => void,
) {
  const previousState = lifecycle.getState();
  lifecycle.enterBackground();
  applyChange();
  lifecycle.setState(previousState);
}

export function PermissionsCard({ app: { state, controls } }: PhonePanelProps) {
  return (
    <Card title="Phone permissions">
      <Switch
        label="Local network"
        isOn={state.isLocalNetworkAllowed}
        onChange={isOn =>
          changeInSettings(controls, () =>
            controls.permissions.setLocalNetworkAllowed(isOn),
          )
        }
      />
      {PERMISSION_LABELS.map(([permission, label]) => (
        <Select
          key={permission}
          label={label}
          value={state.permissions[permission]}
          options={{
            requestable: 'Not asked yet',
            granted: 'Allowed',
            approximate:
              permission === 'location' ? 'Approximate only' : undefined,
            blocked: 'Denied',
            unavailable: 'Unavailable',
          }}
          onChange={status =>
            changeInSettings(controls, () =>
              controls.permissions.setStatus(permission, status),
            )
          }
        />
      ))}
    </Card>
  );
}

export function ClockCard({ app: { state, controls } }: PhonePanelProps) {
  const isShifted = state.wallClockOffsetMs !== 0;
  return (
    <Card title="Clock">
      <span className="badge" data-tone={isShifted ? 'warning' : 'unknown'}>
        {new Date(controls.clock.getWallTimeMs()).toLocaleString('en-GB', {
          dateStyle: 'medium',
          timeStyle: 'short',
        })}
      </span>
      <div className="buttons">
        {CLOCK_STEPS.map(([label, offsetMs]) => (
          <button
            key={label}
            onClick={() =>
              changeInSettings(controls, () =>
                controls.clock.shiftWallClock(offsetMs),
              )
            }
          >
            {label}
          </button>
        ))}
        <button
          disabled={!isShifted}
          onClick={() =>
            changeInSettings(controls, controls.clock.resetWallClock)
          }
        >
          Now
        </button>
      </div>
      {isShifted && (
        <p className="hint">
          The desktop keeps the real time, so it rejects this phone’s requests.
        </p>
      )}
    </Card>
  );
}

export function DeviceFaultsCard({
  panel,
  app: { state, controls },
}: PhonePanelProps) {
  const { biometrics, secrets, shortcuts, storage } = controls;
  return (
    <Card title="Phone faults">
      <Switch
        label="Fail the next unlock prompt"
        isOn={state.queuedAuthenticationResults.length > 0}
        onChange={isOn =>
          isOn
            ? biometrics.queueResult('failed')
            : biometrics.clearQueuedResults()
        }
      />
      <Switch
        label="No passcode or biometrics"
        isOn={state.defaultAuthenticationResult === 'unavailable'}
        onChange={isOn =>
          biometrics.setDefaultResult(isOn ? 'unavailable' : 'succeeded')
        }
      />
      <Switch
        label="Break storage"
        isOn={state.failingStorageOperations.length > 0}
        onChange={isOn => storage.setFailures(isOn ? ['read', 'write'] : [])}
      />
      <Switch
        label="Break the keychain"
        isOn={state.failingSecretsOperations.length > 0}
        onChange={isOn => secrets.setFailures(isOn ? ['read', 'write'] : [])}
      />
      <Select
        label="VPN shortcut"
        value={shortcuts.getBehavior()}
        options={{
          connects: 'Connects the mesh',
          doesNothing: 'Does nothing',
          isMissing: 'Does not exist',
        }}
        onChange={behavior =>
          panel.runTask(() => shortcuts.setBehavior(behavior))
        }
      />
    </Card>
  );
}

import { useState } from 'react';
import type { Permission } from '../../test/desktop';
import { Card, Facts, Switch } from './controls';
import { FaultsCard } from './FaultsCard';
import { PairingCard } from './PairingCard';
import type { PanelProps } from './usePanel';

const HUNG_NODE_ID = 'studio-nas';

const PERMISSION_LABELS: [Permission, string][] = [
  ['incidents', 'Allow incidents'],
  ['power', 'Allow power'],
  ['approvals', 'Allow approvals'],
  ['ai', 'Allow AI'],
  ['shell', 'Allow shell'],
];

export function DesktopSection({ panel }: PanelProps) {
  const { status, runAction } = panel;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const desktopIndex = Math.min(selectedIndex, status.desktops.length - 1);
  const desktop = status.desktops[desktopIndex]!;

  async function selectDesktop(index: number) {
    setSelectedIndex(index);
    await runAction(
      'setCameraTarget',
      index === 0 ? 'firstDesktop' : 'secondDesktop',
    );
  }

  async function startSecondDesktop() {
    await runAction('startSecondDesktop');
    // It is at another site, so the phone reaches it from here only over the mesh.
    await runAction('setMeshEnabled', true);
    await selectDesktop(1);
  }

  function setPermission(permission: Permission, isGranted: boolean) {
    const others = desktop.permissions.filter(
      granted => granted !== permission,
    );
    return runAction(
      'setPermissions',
      desktopIndex,
      isGranted ? [...others, permission] : others,
    );
  }

  return (
    <section className="section" aria-label="Desktop">
      <div className="section-heading">
        <h2>Desktop</h2>
        {status.desktops.length > 1 ? (
          status.desktops.map(({ id, name }, index) => (
            <button
              key={id}
              aria-pressed={index === desktopIndex}
              onClick={() => selectDesktop(index)}
            >
              {name}
            </button>
          ))
        ) : (
          <button disabled={panel.isRealNetwork} onClick={startSecondDesktop}>
            Start a second desktop
          </button>
        )}
      </div>
      <PairingCard
        panel={panel}
        desktop={desktop}
        desktopIndex={desktopIndex}
      />
      {desktopIndex === 0 && (
        <Card title="Scenarios">
          <div className="buttons">
            <button
              onClick={() =>
                runAction('setOutageActive', !status.isOutageActive)
              }
            >
              {status.isOutageActive ? 'End the outage' : 'Start an outage'}
            </button>
            <button onClick={() => runAction('hangNode', HUNG_NODE_ID)}>
              Hang {HUNG_NODE_ID}
            </button>
          </div>
          <p className="hint">
            The outage is a power cut at Harbour Dental. A hung node stays down
            until you reboot or power cycle it.
          </p>
        </Card>
      )}
      <Card title="Log">
        <div className="log" role="log" aria-label="Desktop log" tabIndex={0}>
          <div>
            {desktop.log.length === 0 && 'Nothing has happened yet.'}
            {desktop.log.map(({ at, text }, index) => (
              <p key={index}>
                <time>{new Date(at).toLocaleTimeString('en-GB')}</time>
                {text}
              </p>
            ))}
          </div>
        </div>
      </Card>
      <FaultsCard
        faults={desktop.faults}
        onChange={faults => runAction('setFaults', desktopIndex, faults)}
      />
      <Card title="Desktop permissions">
        {PERMISSION_LABELS.map(([permission, label]) => (
          <Switch
            key={permission}
            label={label}
            isOn={desktop.permissions.includes(permission)}
            onChange={isOn => setPermission(permission, isOn)}
          />
        ))}
      </Card>
      <Card title="Demo SSH login">
        <Facts
          facts={{
            Address: status.sshLogin.address,
            'User name': status.sshLogin.username,
            Password: status.sshLogin.password,
          }}
        />
      </Card>
    </section>
  );
}

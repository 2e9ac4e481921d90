import { Card, Select, Switch } from './controls';
import type { PanelProps } from './usePanel';

export function SurroundingsCard({ panel }: PanelProps) {
  const { runAction } = panel;
  const { network, camera, desktops } = panel.status;
  const [firstDesktop, secondDesktop] = desktops.map(
    ({ name }) => `${name}’s QR code`,
  );
  return (
    <Card title="Surroundings">
      {panel.isRealNetwork ? (
        <p className="hint">The phone uses this computer’s own network.</p>
      ) : (
        <>
          <Select
            label="Phone is at"
            value={network.locationId}
            options={Object.fromEntries(
              network.locations.map(({ id, name }) => [id, name]),
            )}
            onChange={locationId => runAction('setLocation', locationId)}
          />
          <Switch
            label="Mesh VPN"
            isOn={network.isMeshEnabled}
            onChange={isOn => runAction('setMeshEnabled', isOn)}
          />
        </>
      )}
      <Select
        label="Camera points at"
        value={camera.target}
        options={{
          nothing: 'Nothing',
          firstDesktop,
          secondDesktop,
          foreignCode: 'A foreign QR code',
          noCamera: 'No camera',
        }}
        onChange={target => runAction('setCameraTarget', target)}
      />
    </Card>
  );
}

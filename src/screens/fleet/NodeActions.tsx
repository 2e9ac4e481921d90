import { ButtonRow } from '../../components';
import { useCommand, useStoreSelector } from '../../hooks';
import { selectHasPermission } from '../../redux';
import type { FleetNode } from '../../types';
import { AskAboutButton } from '../assistant/AskAboutButton';
import { CommandButton } from '../commands/CommandButton';
import { OpenShellButton } from '../shell/OpenShellButton';
import { MuteButtons } from './MuteButtons';

export function NodeActions({
  hostId,
  node,
}: {
  hostId: string;
  node: FleetNode;
}) {
  const target = { hostId, nodeId: node.id };
  const rebootCommand = { ...target, kind: 'reboot' } as const;
  const powerCycleCommand = { ...target, kind: 'powerCycle' } as const;
  // `ButtonRow` would keep a column for a button that renders nothing.
  const canReboot = useCommand(rebootCommand).isAvailable;
  const canPowerCycle = useCommand(powerCycleCommand).isAvailable;
  const canAsk = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'ai'),
  );
  return (
    <>
      <OpenShellButton {...target} />
      {(canReboot || canPowerCycle) && (
        <ButtonRow>
          {canReboot && (
            <CommandButton variant="dangerOutline" command={rebootCommand} />
          )}
          {canPowerCycle && (
            <CommandButton variant="danger" command={powerCycleCommand} />
          )}
        </ButtonRow>
      )}
      <MuteButtons hostId={hostId} name={node.name} nodes={[node]}>
        {canAsk && <AskAboutButton {...target} />}
      </MuteButtons>
    </>
  );
}

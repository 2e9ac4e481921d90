import {
  confirmationClosed,
  confirmCommand,
  requestCommand,
  selectIncidents,
  selectPendingRequest,
} from '../../../src/redux';
import type { Command } from '../../../src/types';
import type { Oracles } from '../oracles/start-oracles';
import type { World } from '../world/create-world';
import { NODE_IDS, OUTLET_ID } from '../world/simulated-desktop';
import type { ScheduleEvent } from './schedule-event';
import type { Intent, SimulatedUser } from './simulated-user';

export function listCommandEvents(
  { context, desktops }: World,
  oracles: Oracles,
  user: SimulatedUser,
): ScheduleEvent[] {
  function pickIntent(): Intent {
    const desktop = context.pickItem(desktops);
    const hostId = desktop.id;
    const nodeId = context.pickItem(NODE_IDS);
    const createIntent = (command: Command, path: string, name = '') => ({
      desktop,
      command,
      path,
      requiredName: name,
    });
    return context.pickItem([
      createIntent(
        { kind: 'reboot', hostId, nodeId },
        `/fleet/${nodeId}/reboot`,
        nodeId,
      ),
      createIntent(
        { kind: 'powerCycle', hostId, nodeId },
        `/fleet/${nodeId}/power-cycle`,
        nodeId,
      ),
      createIntent(
        { kind: 'switchPower', hostId, targetId: OUTLET_ID, action: 'cycle' },
        `/power/${OUTLET_ID}/cycle`,
        'nas',
      ),
      ...selectIncidents(user.getApp().getState(), hostId)
        .slice(-1)
        .map(({ id }) =>
          createIntent(
            { kind: 'acknowledge', hostId, incidentIds: [id] },
            '/incidents/acknowledge',
          ),
        ),
    ]);
  }

  function requestAnyCommand() {
    const { dispatch, getState } = user.getApp();
    const intent = pickIntent();
    void dispatch(requestCommand(intent.command));
    if (selectPendingRequest(getState())?.command === intent.command) {
      user.intent = intent;
    }
    return `${intent.desktop.id} ${intent.path}`;
  }

  function tapConfirm(typedName: string) {
    const { intent } = user;
    user.intent = null;
    const isConfirmed =
      intent && (!intent.requiredName || intent.requiredName === typedName);
    const endConfirmation = isConfirmed
      ? oracles.commands.recordConfirmation(intent.desktop, intent.path)
      : undefined;
    void user
      .getApp()
      .dispatch(confirmCommand(typedName))
      .then(endConfirmation);
  }

  const getRequiredName = () => user.intent?.requiredName ?? '';
  const isDialogOpen = () => user.isAppUsable() && user.intent !== null;

  return [
    {
      name: 'user: requests a command',
      weight: 14,
      isEssential: true,
      isPossible: () => user.isAppUsable() && user.intent === null,
      run: requestAnyCommand,
    },
    {
      name: 'user: confirms',
      weight: 40,
      isEssential: true,
      isPossible: isDialogOpen,
      run: () => tapConfirm(getRequiredName()),
    },
    {
      name: 'user: confirms with a double tap',
      weight: 20,
      isPossible: isDialogOpen,
      run() {
        const typedName = getRequiredName();
        tapConfirm(typedName);
        if (user.isAppVisible()) {
          tapConfirm(typedName);
        }
      },
    },
    {
      name: 'user: confirms with the wrong name',
      weight: 5,
      isPossible: isDialogOpen,
      run: () => tapConfirm('another-name'),
    },
    {
      name: 'user: cancels',
      weight: 8,
      isPossible: isDialogOpen,
      run() {
        user.intent = null;
        user.getApp().dispatch(confirmationClosed());
      },
    },
    {
      name: 'user: tap arrives after its dialog has gone',
      weight: 4,
      isPossible: () => user.isAppVisible() && user.intent === null,
      run() {
        const { pending } = user.getApp().getState().confirmation;
        tapConfirm(pending?.subjectName ?? '');
      },
    },
  ];
}

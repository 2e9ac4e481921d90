import { buildMessage } from '../../desktop/data/row-builders';
import { ALL_PERMISSIONS } from '../../desktop/logic/options';
import { toIsoTime } from '../../desktop/time';
import type { World } from '../world/create-world';
import {
  buildSiteNode,
  type SimulatedDesktop,
} from '../world/simulated-desktop';
import type { ScheduleEvent } from './schedule-event';

// Near 20 notifications, a summary absorbs displayed ones, which the alert oracle would count twice.
const MAX_ALERT_COUNT = 12;
// More than five alerts at once become one summary.
const ALERT_BURST_SIZES = [1, 1, 1, 2, 6];
// No desktop restarts within a route timeout.
const MIN_DOWNTIME_MS = 3500;

export function listDesktopEvents({
  context,
  desktops,
}: World): ScheduleEvent[] {
  const canSendAlert = () =>
    desktops.flatMap(({ sentMessageKeys }) => [...sentMessageKeys]).length <
    MAX_ALERT_COUNT;

  function onAnyDesktop(run: (desktop: SimulatedDesktop) => string | void) {
    return () => {
      const desktop = context.pickItem(desktops);
      return `${desktop.id} ${run(desktop) ?? ''}`;
    };
  }

  function toggleNodeHealth({ logic }: SimulatedDesktop) {
    const { id: nodeId, health } = context.pickItem(logic.getRows('nodes'));
    const isDown = health === 'ok';
    const incident = logic
      .getRows('incidents')
      .find(row => row.nodeId === nodeId && row.state !== 'resolved');
    logic.batchChanges(() => {
      logic.updateRow('nodes', nodeId, {
        health: isDown ? 'down' : 'ok',
        reachability: isDown ? 'down' : 'up',
        updatedAt: toIsoTime(Date.now()),
      });
      if (canSendAlert() && isDown && !incident) {
        const title = `${nodeId} unreachable`;
        const alertText = `${nodeId} is down.`;
        logic.openIncident({ nodeId, title, alertText, severity: 'critical' });
      } else if (canSendAlert() && !isDown && incident) {
        logic.resolveIncident(incident.id);
      }
    });
    return `${nodeId} is ${isDown ? 'down' : 'ok'}`;
  }

  function togglePrinter({ id, logic }: SimulatedDesktop) {
    if (logic.getRow('nodes', 'printer')) {
      logic.removeRows('nodes', ['printer']);
    } else {
      logic.putRows('nodes', [buildSiteNode(id, 'printer')]);
    }
  }

  function sendAlerts(desktop: SimulatedDesktop) {
    const messages = Array.from(
      { length: context.pickItem(ALERT_BURST_SIZES) },
      () => buildMessage({ id: `m${++desktop.messageCount}` }),
    );
    messages.forEach(message => desktop.logic.addMessages([message]));
    return messages.map(({ id }) => id).join(' ');
  }

  function restartDesktop(desktop: SimulatedDesktop) {
    const downtimeMs = MIN_DOWNTIME_MS * context.pickItem([1, 1, 2, 10]);
    desktop.bootCount += 1;
    desktop.downUntilMs = Date.now() + downtimeMs;
    return `down for ${downtimeMs} ms`;
  }

  function restoreDesktop(desktop: SimulatedDesktop) {
    const details = restartDesktop(desktop);
    desktop.logic.forgetCommands();
    desktop.restoreBackup();
    return details;
  }

  function changePermissions({ logic }: SimulatedDesktop) {
    const permissions = ALL_PERMISSIONS.filter(() => context.pickBoolean(0.7));
    logic.setPermissions(permissions);
    return permissions.join(' ');
  }

  return [
    {
      name: 'desktop: node changes health',
      weight: 8,
      isEssential: true,
      run: onAnyDesktop(toggleNodeHealth),
    },
    {
      name: 'desktop: node added or removed',
      weight: 2,
      run: onAnyDesktop(togglePrinter),
    },
    {
      name: 'desktop: sends alerts',
      weight: 5,
      isPossible: canSendAlert,
      run: onAnyDesktop(sendAlerts),
    },
    {
      name: 'desktop: prunes messages',
      weight: 1,
      run: onAnyDesktop(({ logic }) =>
        logic.pruneMessages(context.pickInteger(0, 2)),
      ),
    },
    { name: 'desktop: restarts', weight: 2, run: onAnyDesktop(restartDesktop) },
    {
      name: 'desktop: restored without its command records',
      weight: 2,
      run: onAnyDesktop(restoreDesktop),
    },
    {
      name: 'desktop: set to go down before its next command reply',
      weight: 2,
      run: onAnyDesktop(desktop => {
        const takeDown = context.pickItem([restartDesktop, restoreDesktop]);
        desktop.afterNextCommand = () => takeDown(desktop);
        return takeDown === restoreDesktop ? 'restore' : 'restart';
      }),
    },
    {
      name: 'desktop: restored while running',
      weight: 1,
      run: onAnyDesktop(desktop => desktop.restoreBackup()),
    },
    {
      name: 'desktop: permissions change',
      weight: 2,
      run: onAnyDesktop(changePermissions),
    },
    {
      name: 'desktop: licence lapses',
      weight: 1,
      run: onAnyDesktop(({ logic }) =>
        logic.setFaults({ licenceLapsed: true }),
      ),
    },
    {
      name: 'desktop: licence renewed',
      weight: 6,
      isEssential: true,
      isPossible: () =>
        desktops.some(({ logic }) => logic.getFaults().licenceLapsed),
      run: () =>
        desktops.forEach(({ logic }) =>
          logic.setFaults({ licenceLapsed: false }),
        ),
    },
  ];
}

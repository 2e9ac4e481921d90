import * as v from 'valibot';
import type { Permission, PowerAction, WireNode } from '../wire-types';
import { parseInput, requireFound } from './api-error';
import { decideApproval } from './approvals';
import { askAssistant, decideStep } from './assistant';
import { buildPartialPayload, type Payload } from './envelope';
import { acknowledgeIncidents, appendTimelineEntry } from './incidents';
import { checkNodes } from './monitor';
import { muteNodes } from './mutes';
import { powerCycleNode, rebootNode, switchTarget } from './power';
import { readChecks, readTimeline } from './reads';
import { addToGroup } from './record-store';
import type { DesktopState, Device } from './state';

export const ISO_TIME_SCHEMA = v.pipe(v.string(), v.isoTimestamp());
const TEXT_SCHEMA = v.pipe(v.string(), v.trim(), v.nonEmpty());
const ID_LIST_SCHEMA = v.pipe(v.array(v.string()), v.nonEmpty());
const ACKNOWLEDGE_SCHEMA = v.object({ incidentIds: ID_LIST_SCHEMA });
const NOTE_SCHEMA = v.object({ text: TEXT_SCHEMA });
const MUTE_SCHEMA = v.object({
  nodeIds: ID_LIST_SCHEMA,
  until: v.nullable(ISO_TIME_SCHEMA),
});
const DECISION_SCHEMA = v.object({ approve: v.boolean() });
const QUESTION_SCHEMA = v.object({
  question: TEXT_SCHEMA,
  provider: v.string(),
});

interface CommandInput {
  /** The `{id}` segment of the path. */
  id: string;
  body: unknown;
  device: Device;
}

export interface CommandHandler {
  permission: Permission | null;
  run(state: DesktopState, input: CommandInput): Payload | Promise<Payload>;
}

/** A command that is one transaction, and whose reply is the rows that it changed. */
function defineCommand(
  permission: Permission,
  write: (state: DesktopState, input: CommandInput) => void,
): CommandHandler {
  return {
    permission,
    run: (state, input) =>
      buildPartialPayload(
        state,
        state.store.runTransaction(() => write(state, input)),
      ),
  };
}

function definePowerCommand(action: PowerAction): CommandHandler {
  return defineCommand('power', (state, { id }) =>
    switchTarget(state, requireFound(state.store.getRow('power', id)), action),
  );
}

function requireNode(state: DesktopState, nodeId: string): WireNode {
  return requireFound(state.store.getRow('nodes', nodeId));
}

export const COMMAND_HANDLERS: Record<string, CommandHandler> = {
  '/incidents/acknowledge': {
    permission: 'incidents',
    run(state, { body, device }) {
      const { incidentIds } = parseInput(ACKNOWLEDGE_SCHEMA, body);
      acknowledgeIncidents(state, incidentIds, device.name);
      return buildPartialPayload(
        state,
        new Map([['incidents', new Set(incidentIds)]]),
      );
    },
  },
  '/incidents/{id}/notes': {
    permission: 'incidents',
    run(state, { id, body, device }) {
      const { text } = parseInput(NOTE_SCHEMA, body);
      const incident = requireFound(state.store.getRow('incidents', id));
      appendTimelineEntry(state, incident, {
        kind: 'note',
        text,
        by: device.name,
      });
      return {
        partial: true,
        incidents: [incident],
        ...readTimeline(state, id),
      };
    },
  },
  '/fleet/mute': defineCommand('incidents', (state, { body }) => {
    const { nodeIds, until } = parseInput(MUTE_SCHEMA, body);
    nodeIds.forEach(nodeId => requireNode(state, nodeId));
    muteNodes(state, nodeIds, until);
  }),
  '/fleet/{id}/check': {
    permission: null,
    async run(state, { id }) {
      const changes = await checkNodes(state, [requireNode(state, id)]);
      addToGroup(changes, 'nodes', id);
      return {
        ...buildPartialPayload(state, changes),
        ...readChecks(state, id),
      };
    },
  },
  '/fleet/{id}/reboot': defineCommand('power', (state, { id }) =>
    rebootNode(state, requireNode(state, id)),
  ),
  '/fleet/{id}/power-cycle': defineCommand('power', (state, { id }) =>
    powerCycleNode(state, requireNode(state, id)),
  ),
  '/power/{id}/on': definePowerCommand('on'),
  '/power/{id}/off': definePowerCommand('off'),
  '/power/{id}/cycle': definePowerCommand('cycle'),
  '/attention/{id}/decision': defineCommand(
    'approvals',
    (state, { id, body }) =>
      decideApproval(state, id, parseInput(DECISION_SCHEMA, body).approve),
  ),
  '/ai': defineCommand('ai', (state, { body }) => {
    const { question, provider } = parseInput(QUESTION_SCHEMA, body);
    askAssistant(state, question, provider);
  }),
  '/ai/{id}/decision': defineCommand('ai', (state, { id, body }) =>
    decideStep(state, id, parseInput(DECISION_SCHEMA, body).approve),
  ),
};

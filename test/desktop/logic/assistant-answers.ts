import type { WireNode, WirePlace } from '../wire-types';
import {
  formatCodeBlock,
  formatTable,
  joinParagraphs,
  MAX_LISTED_ROW_COUNT,
} from './markdown';
import { describeNode, getEffectiveHealth } from './places';
import type { DesktopState, ProposedStep } from './state';

const VERDICT_LABELS = {
  up: 'Answering',
  down: 'Down',
  viaMesh: 'Mesh only',
  monitorStopped: 'Monitor stopped',
} as const;

const REASON_LABELS = {
  failing: 'Failing',
  highCpu: 'High CPU',
  highMemory: 'High memory',
  pending: 'Waiting for approval',
} as const;

export interface Answer {
  markdown: string;
  step?: ProposedStep;
}

function describeStatus(node: WireNode): string {
  return node.reachability === 'up' && node.health === 'warning'
    ? 'Warning'
    : VERDICT_LABELS[node.reachability];
}

/** A node that is down cannot take a reboot request, so a power cycle is preferred for it. */
function proposeRestart(
  node: WireNode,
  prefersCycle: boolean,
): ProposedStep | undefined {
  if (node.supportsPowerCycle && (prefersCycle || !node.supportsReboot)) {
    return { action: 'cycle', nodeId: node.id };
  }
  return node.supportsReboot
    ? { action: 'reboot', nodeId: node.id }
    : undefined;
}

function findOutageRoot({ store }: DesktopState, node: WireNode): WireNode {
  const visitedIds = new Set<string>();
  let root = node;
  while (root.parentId && !visitedIds.has(root.parentId)) {
    visitedIds.add(root.id);
    const parent = store.getRow('nodes', root.parentId);
    if (parent?.reachability !== 'down') {
      break;
    }
    root = parent;
  }
  return root;
}

function adviseOnOutage(
  state: DesktopState,
  node: WireNode,
  summary: string,
): Answer {
  const root = findOutageRoot(state, node);
  const step = proposeRestart(root, true);
  const steps = [
    `1. Check the power and uplink of **${root.name}**.`,
    step
      ? '2. Restart it, if you approve the step below.'
      : '2. Ask someone on site to restart it.',
    '3. Wait for the next check to confirm that it is back.',
  ];
  return {
    markdown: joinParagraphs(
      summary,
      `Start with **${root.name}**: nothing upstream of it is down.`,
      steps.join('\n'),
    ),
    step,
  };
}

function answerAboutNode(
  state: DesktopState,
  node: WireNode,
  question: string,
): Answer {
  const checks = state.checksByNodeId.get(node.id) ?? [];
  const summary = joinParagraphs(
    `Here is what I know about **${describeNode(state.store, node.id)}**.`,
    formatTable(
      ['Detail', 'Value'],
      [
        ['Status', describeStatus(node)],
        ['LAN', `\`${node.lanAddress}\``],
        ['Mesh', node.meshAddress ? `\`${node.meshAddress}\`` : 'None'],
        [
          'Checks answered',
          `${checks.filter(check => check.ok).length} of ${checks.length}`,
        ],
      ],
    ),
    'To test it from a machine on the same network:',
    formatCodeBlock(`ping -c 3 ${node.lanAddress}`),
  );
  if (/\b(reboot|restart|cycle)\b/.test(question)) {
    const step = proposeRestart(
      node,
      node.reachability === 'down' || question.includes('cycle'),
    );
    const conclusion = step
      ? 'Restarting it is risky, so I need your approval.'
      : 'I have no way to restart it.';
    return { markdown: joinParagraphs(summary, conclusion), step };
  }
  return node.reachability === 'down'
    ? adviseOnOutage(state, node, summary)
    : { markdown: summary };
}

function answerAboutFleet(state: DesktopState, place?: WirePlace): Answer {
  const nodes = place
    ? state.store.getNodesAtPlace(place.id)
    : state.store.getRows('nodes');
  const scope = place ? ` at ${place.name}` : '';
  const problemNodes = ['down', 'warning', 'unknown'].flatMap(health =>
    nodes.filter(node => getEffectiveHealth(node) === health),
  );
  const [worstNode] = problemNodes;
  if (!worstNode) {
    return { markdown: `Every node${scope} is answering.` };
  }
  const summary = joinParagraphs(
    `Needing a look${scope}: **${problemNodes.length} of ${nodes.length}** nodes.`,
    formatTable(
      ['Node', 'Status'],
      problemNodes.map(node => [node.name, describeStatus(node)]),
    ),
  );
  return worstNode.reachability === 'down'
    ? adviseOnOutage(state, worstNode, summary)
    : { markdown: joinParagraphs(summary, 'Nothing is down.') };
}

function answerAboutPower({ store }: DesktopState): Answer {
  const rows = store
    .getRows('power')
    .filter(target => target.kind === 'ups')
    .map(ups => [
      ups.name,
      ups.onBatterySince ? '**Battery**' : 'Mains',
      ups.batteryPct === null ? 'Not reported' : `${ups.batteryPct}%`,
      ups.runtimeMin === null ? 'Not reported' : `${ups.runtimeMin} min`,
    ]);
  if (rows.length === 0) {
    return { markdown: 'This desktop monitors no UPS.' };
  }
  return {
    markdown: joinParagraphs(
      'These are the latest UPS readings.',
      formatTable(['UPS', 'Source', 'Charge', 'Runtime'], rows),
    ),
  };
}

function answerAboutAttention({ store }: DesktopState): Answer {
  const rows = store
    .getRows('attention')
    .map(item => [item.label, REASON_LABELS[item.reason]]);
  if (rows.length === 0) {
    return {
      markdown: 'No approval is waiting, and nothing is over its limit.',
    };
  }
  return {
    markdown: joinParagraphs(
      'These need your attention.',
      formatTable(['Item', 'Reason'], rows),
      'For live figures, run this on the host:',
      formatCodeBlock('docker stats --no-stream'),
    ),
  };
}

function answerAboutIncidents({ store }: DesktopState): Answer {
  const lines = store
    .getRows('incidents')
    .sort(
      (first, second) =>
        Date.parse(second.openedAt) - Date.parse(first.openedAt),
    )
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map(
      incident =>
        `- **${incident.title}** (${incident.state}), ${describeNode(store, incident.nodeId)}`,
    );
  if (lines.length === 0) {
    return { markdown: 'No incident has been recorded.' };
  }
  return {
    markdown: joinParagraphs(
      'The latest incidents, newest first:',
      lines.join('\n'),
    ),
  };
}

/** The longest name wins, so that "nas-10" is not read as "nas-1". */
function findMentionedRow<Row extends { name: string }>(
  rows: Row[],
  question: string,
): Row | undefined {
  return rows
    .filter(row => question.includes(row.name.toLowerCase()))
    .sort((first, second) => second.name.length - first.name.length)[0];
}

// English and Spanish keywords, because the app suggests questions in both.
const TOPIC_RULES = [
  { pattern: /\b(ups|sai|batter|bater|power|energ)/, answer: answerAboutPower },
  {
    pattern: /\b(attention|atenci|contain|contened|cpu|memor|approval)/,
    answer: answerAboutAttention,
  },
  {
    pattern: /\b(inciden|happened|overnight|night|noche|alert)/,
    answer: answerAboutIncidents,
  },
];

export function composeAnswer(state: DesktopState, question: string): Answer {
  const lowerCaseQuestion = question.toLowerCase();
  const node = findMentionedRow(
    state.store.getRows('nodes'),
    lowerCaseQuestion,
  );
  if (node) {
    return answerAboutNode(state, node, lowerCaseQuestion);
  }
  const rule = TOPIC_RULES.find(({ pattern }) =>
    pattern.test(lowerCaseQuestion),
  );
  if (rule) {
    return rule.answer(state);
  }
  return answerAboutFleet(
    state,
    findMentionedRow(state.store.getRows('places'), lowerCaseQuestion),
  );
}

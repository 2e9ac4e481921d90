import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../../constants';
import type {
  AiMessage,
  AlertMessage,
  AttentionItem,
  FleetNode,
  Incident,
  NodeCheck,
  Place,
  PowerTarget,
  TableName,
  TableRows,
  TimelineEntry,
} from '../../types';
import { truncateText } from '../text-truncation';
import {
  idSchema,
  isoTimeSchema,
  longTextSchema,
  portSchema,
} from './field-schemas';
import { createRowParser, type RowParser } from './row-parser';

// A UPS with no reading often reports 65535 minutes; no battery lasts 30 days.
const MAX_RUNTIME_MINUTES = 30 * 24 * 60;

function fallBackToNull<Output>(schema: v.GenericSchema<unknown, Output>) {
  return v.fallback(v.nullable(schema), null);
}

function createEnumSchema<const Option extends string>(
  options: Option[],
  fallback: NoInfer<Option>,
) {
  const schema: v.GenericSchema<unknown, Option> = v.picklist(options);
  return v.fallback(schema, fallback);
}

/** Drops the invalid items of an array and keeps the others. */
function createListSchema<Item>(itemSchema: v.GenericSchema<Item>) {
  return v.pipe(
    v.custom<unknown[]>(Array.isArray),
    v.transform(items =>
      items.filter((item): item is Item => v.is(itemSchema, item)),
    ),
  );
}

function createReadingSchema(maxValue = Number.MAX_SAFE_INTEGER) {
  return fallBackToNull(
    v.pipe(v.number(), v.minValue(0), v.maxValue(maxValue)),
  );
}

/** Trimmed and truncated; null when `value` is blank or not a string. */
function repairName(value: unknown): string | null {
  return (
    (typeof value === 'string' &&
      truncateText(value.trim(), MAX_NAME_LENGTH)) ||
    null
  );
}

// A name that needs no repair costs one predicate; the fallback repairs the others.
const intactName = v.custom<string>(
  value => value !== null && value === repairName(value),
);

const optionalId = fallBackToNull(idSchema);
const optionalName = v.fallback(v.nullable(intactName), input =>
  repairName(input?.value),
);
const optionalTime = fallBackToNull(isoTimeSchema);
const optionalFlag = fallBackToNull(v.boolean());
const flag = v.fallback(v.boolean(), false);
// Never empty, so that a name to type for a power action is never the empty string.
const displayName = v.fallback(
  intactName,
  input => repairName(input?.value) ?? '?',
);
const bodyText = v.fallback(longTextSchema, '');
const stringList = v.fallback(createListSchema(v.string()), () => []);
const health = createEnumSchema(
  ['ok', 'warning', 'down', 'unknown'],
  'unknown',
);

// Each fallback errs towards drawing attention: unknown rather than ok, open rather than resolved.
export const TABLE_ROW_PARSERS: {
  [Name in TableName]: RowParser<TableRows[Name]>;
} = {
  nodes: createRowParser<FleetNode>({
    id: idSchema,
    placeId: optionalId,
    kind: createEnumSchema(['mac', 'server', 'service', 'device'], 'device'),
    name: displayName,
    health,
    reachability: createEnumSchema(
      ['up', 'down', 'monitorStopped', 'viaMesh', 'unknown'],
      'unknown',
    ),
    lanAddress: optionalName,
    meshAddress: optionalName,
    supportsReboot: flag,
    supportsPowerCycle: flag,
    updatedAt: optionalTime,
    parentId: optionalId,
    probePorts: fallBackToNull(createListSchema(portSchema)),
    sshPort: fallBackToNull(portSchema),
    mutedUntil: optionalTime,
    isDesktop: optionalFlag,
  }),
  places: createRowParser<Place>({
    id: idSchema,
    name: displayName,
    kind: createEnumSchema(['site', 'client'], 'site'),
    worstHealth: health,
    attentionCount: v.fallback(
      v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
      0,
    ),
    wifiNames: stringList,
    subnets: stringList,
  }),
  incidents: createRowParser<Incident>({
    id: idSchema,
    nodeId: optionalId,
    title: displayName,
    severity: createEnumSchema(['critical', 'warning', 'info'], 'critical'),
    state: createEnumSchema(['open', 'acknowledged', 'resolved'], 'open'),
    escalating: flag,
    openedAt: optionalTime,
    ackAt: optionalTime,
    ackBy: optionalName,
    resolvedAt: optionalTime,
  }),
  attention: createRowParser<AttentionItem>({
    id: idSchema,
    kind: createEnumSchema(
      ['approval', 'package', 'container', 'unknown'],
      'unknown',
    ),
    label: displayName,
    reason: createEnumSchema(
      ['failing', 'highCpu', 'highMemory', 'pending', 'unknown'],
      'unknown',
    ),
    cpuPct: createReadingSchema(),
    memMb: createReadingSchema(),
    nodeId: optionalId,
    detail: fallBackToNull(longTextSchema),
    expiresAt: optionalTime,
  }),
  power: createRowParser<PowerTarget>({
    id: idSchema,
    kind: createEnumSchema(['plug', 'outlet', 'ups', 'unknown'], 'unknown'),
    name: displayName,
    state: createEnumSchema(['on', 'off', 'unknown'], 'unknown'),
    batteryPct: createReadingSchema(100),
    runtimeMin: createReadingSchema(MAX_RUNTIME_MINUTES),
    protectsNodeIds: stringList,
    placeId: optionalId,
    controllerNodeId: optionalId,
    actions: v.fallback(
      v.nullable(createListSchema(v.picklist(['on', 'off', 'cycle']))),
      () => [],
    ),
    onBatterySince: optionalTime,
    readAt: optionalTime,
  }),
  aiMessages: createRowParser<AiMessage>({
    id: idSchema,
    role: createEnumSchema(['user', 'assistant', 'approval'], 'assistant'),
    markdown: bodyText,
    approvalState: fallBackToNull(
      v.picklist(['pending', 'approved', 'rejected']),
    ),
    at: optionalTime,
    growing: optionalFlag,
  }),
};

export const parseAlertMessage = createRowParser<AlertMessage>({
  id: idSchema,
  incidentId: optionalId,
  kind: createEnumSchema(['alert', 'allClear'], 'alert'),
  text: bodyText,
  sentAt: isoTimeSchema,
});

export const parseNodeCheck = createRowParser<NodeCheck>({
  at: isoTimeSchema,
  ok: v.boolean(),
  latencyMs: createReadingSchema(),
  route: fallBackToNull(v.picklist(['lan', 'mesh'])),
});

export const parseTimelineEntry = createRowParser<TimelineEntry>({
  at: isoTimeSchema,
  kind: createEnumSchema(
    ['opened', 'escalated', 'acknowledged', 'note', 'resolved'],
    'note',
  ),
  text: bodyText,
  by: optionalName,
});

import type { DesktopData, ListName, RowByList } from '../wire-types';

const LIST_NAMES: readonly ListName[] = [
  'nodes',
  'places',
  'incidents',
  'messages',
  'attention',
  'power',
  'aiMessages',
];

/** The ids that one transaction wrote or removed. */
export type ChangeSet = Map<ListName, Set<string>>;

interface Table {
  /** In insertion order. */
  rows: Map<string, unknown>;
  /** Rows that are sent as they are, and hidden from the desktop's own logic. */
  malformedIds: Set<string>;
}

interface CommitHooks {
  /** Runs inside the transaction, so that derived rows share its revision. */
  beforeCommit(): void;
  afterCommit(changes: ChangeSet): void;
}

export function addToGroup<Key>(
  groups: Map<Key, Set<string>>,
  key: Key,
  id: string,
): void {
  groups.set(key, (groups.get(key) ?? new Set<string>()).add(id));
}

/** Holds every list. Each outermost transaction that changes something is one revision. */
export class RecordStore {
  revision = 1;
  /** Places whose nodes or attention items changed in the current transaction. */
  readonly dirtyPlaceIds = new Set<string>();
  private readonly tables = new Map<ListName, Table>();
  private readonly nodeRevisions = new Map<string, number>();
  // Both indexes only grow, so readers check each id against its current row.
  private readonly nodeIdsByPlaceId = new Map<string, Set<string>>();
  private readonly incidentIdsByNodeId = new Map<string, Set<string>>();
  private pendingChanges: ChangeSet | null = null;

  constructor(private readonly hooks: CommitHooks) {}

  /** Replaces the lists that `data` has, exactly as given, and restarts revisions. */
  load(data: DesktopData): void {
    for (const list of LIST_NAMES) {
      const rows = data[list];
      if (rows) {
        this.tables.set(list, {
          rows: new Map(rows.map(row => [row.id, row])),
          malformedIds: new Set(),
        });
      }
    }
    this.revision = 1;
    this.nodeRevisions.clear();
    this.nodeIdsByPlaceId.clear();
    this.incidentIdsByNodeId.clear();
    this.getRows('nodes').forEach(({ id }) => this.indexRow('nodes', id));
    this.getRows('incidents').forEach(({ id }) =>
      this.indexRow('incidents', id),
    );
  }

  getRow<List extends ListName>(
    list: List,
    id: string,
  ): RowByList[List] | undefined {
    const { rows, malformedIds } = this.getTable(list);
    return malformedIds.has(id)
      ? undefined
      : (rows.get(id) as RowByList[List] | undefined);
  }

  getRows<List extends ListName>(list: List): RowByList[List][] {
    return [...this.getTable(list).rows.keys()]
      .map(id => this.getRow(list, id))
      .filter(row => row !== undefined);
  }

  /** Includes malformed rows. */
  getRawRows(list: ListName): ReadonlyMap<string, unknown> {
    return this.getTable(list).rows;
  }

  getNodesAtPlace(placeId: string): RowByList['nodes'][] {
    return [...(this.nodeIdsByPlaceId.get(placeId) ?? [])]
      .flatMap(id => this.getRow('nodes', id) ?? [])
      .filter(node => node.placeId === placeId);
  }

  getUnresolvedIncidents(nodeId: string): RowByList['incidents'][] {
    return [...(this.incidentIdsByNodeId.get(nodeId) ?? [])]
      .flatMap(id => this.getRow('incidents', id) ?? [])
      .filter(
        incident => incident.nodeId === nodeId && incident.state !== 'resolved',
      );
  }

  getNodeIdsChangedSince(revision: number): string[] {
    return [...this.nodeRevisions]
      .filter(([, nodeRevision]) => nodeRevision > revision)
      .map(([id]) => id);
  }

  putRow<List extends ListName>(list: List, row: RowByList[List]): void {
    this.writeRow(list, row.id, table => {
      table.rows.set(row.id, row);
      table.malformedIds.delete(row.id);
    });
  }

  putMalformedRow(list: ListName, id: string, row: unknown): void {
    this.writeRow(list, id, table => {
      table.rows.set(id, row);
      table.malformedIds.add(id);
    });
  }

  updateRow<List extends ListName>(
    list: List,
    id: string,
    fields: Partial<RowByList[List]>,
  ): void {
    const row = this.getRow(list, id);
    if (!row) {
      throw new Error(`List "${list}" has no row with id "${id}"`);
    }
    this.putRow(list, { ...row, ...fields });
  }

  removeRow(list: ListName, id: string): void {
    this.writeRow(list, id, table => {
      table.rows.delete(id);
      table.malformedIds.delete(id);
    });
  }

  /** Keeps the newest `keepCount` messages. Not a change, because phones keep their copies. */
  pruneMessages(keepCount: number): void {
    const { rows } = this.getTable('messages');
    [...rows.keys()]
      .slice(0, Math.max(0, rows.size - keepCount))
      .forEach(id => rows.delete(id));
  }

  /** A nested call joins the outer transaction. There is no rollback: validate before writing. */
  runTransaction(write: (changes: ChangeSet) => void): ChangeSet {
    if (this.pendingChanges) {
      write(this.pendingChanges);
      return this.pendingChanges;
    }
    const changes: ChangeSet = new Map();
    this.pendingChanges = changes;
    try {
      write(changes);
      this.hooks.beforeCommit();
    } finally {
      this.pendingChanges = null;
      this.dirtyPlaceIds.clear();
    }
    if (changes.size > 0) {
      this.commitRevision(changes);
    }
    return changes;
  }

  /** Without `changes`, publishes a change outside the lists, such as the permissions. */
  commitRevision(changes: ChangeSet = new Map()): void {
    this.revision += 1;
    changes
      .get('nodes')
      ?.forEach(id => this.nodeRevisions.set(id, this.revision));
    this.hooks.afterCommit(changes);
  }

  private writeRow(
    list: ListName,
    id: string,
    write: (table: Table) => void,
  ): void {
    this.runTransaction(changes => {
      // Marked on both sides of the write, because a row can move between places.
      this.markPlaceDirty(list, id);
      write(this.getTable(list));
      this.markPlaceDirty(list, id);
      this.indexRow(list, id);
      addToGroup(changes, list, id);
    });
  }

  private markPlaceDirty(list: ListName, id: string): void {
    if (list !== 'nodes' && list !== 'attention') {
      return;
    }
    const nodeId = list === 'nodes' ? id : this.getRow(list, id)?.nodeId;
    const placeId = nodeId && this.getRow('nodes', nodeId)?.placeId;
    if (placeId) {
      this.dirtyPlaceIds.add(placeId);
    }
  }

  private indexRow(list: ListName, id: string): void {
    const placeId = list === 'nodes' && this.getRow(list, id)?.placeId;
    if (placeId) {
      addToGroup(this.nodeIdsByPlaceId, placeId, id);
    }
    const nodeId = list === 'incidents' && this.getRow(list, id)?.nodeId;
    if (nodeId) {
      addToGroup(this.incidentIdsByNodeId, nodeId, id);
    }
  }

  private getTable(list: ListName): Table {
    let table = this.tables.get(list);
    if (!table) {
      table = { rows: new Map(), malformedIds: new Set() };
      this.tables.set(list, table);
    }
    return table;
  }
}

import fc from 'fast-check';
import { openDocument } from '../../../src/services';

fc.configureGlobal({ seed: 1, numRuns: 100 });

function createStore() {
  const entries = new Map();
  const store = {
    writeCount: 0,
    writeLimit: Infinity,
    read: key => entries.get(key) ?? null,
    write(key, value) {
      if (store.writeCount++ >= store.writeLimit) {
        throw new Error('writeLimit reached');
      }
      entries.set(key, value);
    },
    remove: key => entries.delete(key),
    listKeys: () => [...entries.keys()],
  };
  return store;
}

const buildRows = (count, label = '') =>
  Array.from({ length: count }, (_, index) => ({ id: label + index }));

test('any sequence of edits reads back as written', () => {
  const edit = fc.record({
    start: fc.nat(500),
    removeCount: fc.nat(150),
    insertCount: fc.nat(150),
  });
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1 }), edits => {
      const store = createStore();
      const document = openDocument(store, 'key');
      let rows = buildRows(350);

      edits.forEach(({ start, removeCount, insertCount }, index) => {
        rows = rows.toSpliced(
          start,
          removeCount,
          ...buildRows(insertCount, `edit${index}-`),
        );
        document.write({ rows });
      });

      expect(openDocument(store, 'key').read()).toEqual({ rows });
    }),
  );
});

test('prepending a row after a restart writes one chunk and the document', () => {
  const store = createStore();
  openDocument(store, 'key').write({ rows: buildRows(1000) });
  const document = openDocument(store, 'key');
  const { rows } = document.read();
  store.writeCount = 0;

  document.write({ rows: [{ id: 'new' }, ...rows] });

  expect(store.writeCount).toBe(2);
});

test('rows prepended one at a time fill whole chunks', () => {
  const store = createStore();
  const document = openDocument(store, 'key');
  let rows = [];

  for (const row of buildRows(300)) {
    rows = [row, ...rows];
    document.write({ rows });
  }

  expect(store.listKeys()).toHaveLength(4);
});

test.each([0, 1, 3])(
  'a write that fails after %i entries leaves the previous version',
  entryCount => {
    const store = createStore();
    const document = openDocument(store, 'key');
    const rows = buildRows(300);
    document.write({ rows });
    store.writeLimit = store.writeCount + entryCount;

    expect(() => document.write({ rows: buildRows(300, 'new') })).toThrow(
      'writeLimit',
    );
    expect(openDocument(store, 'key').read()).toEqual({ rows });
  },
);

test('an unchanged list keeps its chunks when another list changes', () => {
  const store = createStore();
  const document = openDocument(store, 'key');
  const nodes = { rows: buildRows(300) };
  const messages = { rows: buildRows(150, 'message') };

  document.write({ nodes, messages: { rows: [] } });
  document.write({ nodes, messages });

  expect(openDocument(store, 'key').read()).toEqual({ nodes, messages });
});

test('a list that returns after its chunks were removed is written again', () => {
  const store = createStore();
  const document = openDocument(store, 'key');
  const rows = buildRows(300);

  document.write({ rows });
  document.write({ rows: [] });
  document.write({ rows });

  expect(openDocument(store, 'key').read()).toEqual({ rows });
});

import fc from 'fast-check';
import {
  compileSearchQuery,
  createMessageSearch,
  matchesSearchQuery,
} from '../../../src/utils';

const LIMIT = 50;

/** A log of 20,000 messages that counts the reads of their text. */
function createObservedLog() {
  const log = { readCount: 0, messages: [] };
  log.messages = Array.from({ length: 20_000 }, () => ({
    get text() {
      log.readCount += 1;
      return 'mill-nas is down';
    },
  }));
  return log;
}

function typeQueries(searchMessages, messages, typedTexts) {
  typedTexts.forEach(typedText =>
    searchMessages(messages, compileSearchQuery(typedText), LIMIT),
  );
}

test('stops one match past the limit', () => {
  const log = createObservedLog();
  typeQueries(createMessageSearch(), log.messages, ['nas']);
  expect(log.readCount).toBe(LIMIT + 1);
});

test('passes over the log once while a query is typed and deleted', () => {
  const log = createObservedLog();
  typeQueries(createMessageSearch(), log.messages, [
    'z',
    'zf',
    'zfs',
    'zf',
    'z',
  ]);
  expect(log.readCount).toBe(log.messages.length);
});

test('reads only the new message when one arrives in a full log', () => {
  const log = createObservedLog();
  const searchMessages = createMessageSearch();
  typeQueries(searchMessages, log.messages, ['zfs']);
  log.readCount = 0;
  const newMessage = { text: 'ZFS pool degraded' };

  const { matches } = searchMessages(
    [newMessage, ...log.messages.slice(0, -1)],
    compileSearchQuery('zfs'),
    LIMIT,
  );

  expect(matches).toEqual([newMessage]);
  expect(log.readCount).toBe(0);
});

test('equals a plain filter after any sequence of edits to the query and the log', () => {
  const character = fc.constantFrom('a', 'Á', 'b', ' ');
  const message = fc.record({
    text: fc.string({ unit: character, maxLength: 5 }),
  });
  const edit = fc.oneof(
    character.map(key => ({ typedText }) => ({ typedText: typedText + key })),
    fc.constant(({ typedText }) => ({ typedText: typedText.slice(0, -1) })),
    fc.constant(({ typedText }) => ({ typedText: typedText.slice(1) })),
    fc.integer({ min: 1, max: 8 }).map(limit => () => ({ limit })),
    message.map(added => ({ messages }) => ({
      messages: [added, ...messages],
    })),
    fc
      .tuple(fc.nat(12), fc.nat(2), fc.array(message, { maxLength: 2 }))
      .map(([index, removedCount, added]) => ({ messages }) => ({
        messages: messages.toSpliced(index, removedCount, ...added),
      })),
  );
  fc.assert(
    fc.property(
      fc.array(message),
      fc.array(edit, { minLength: 15 }),
      (initialMessages, edits) => {
        const searchMessages = createMessageSearch();
        const state = { messages: initialMessages, typedText: '', limit: 2 };
        for (const applyEdit of edits) {
          const { messages, typedText, limit } = Object.assign(
            state,
            applyEdit(state),
          );
          const query = compileSearchQuery(typedText);
          const expectedMatches = messages.filter(({ text }) =>
            matchesSearchQuery(text, query),
          );
          expect(searchMessages(messages, query, limit)).toEqual({
            matches: expectedMatches.slice(0, limit),
            hasMoreMatches: expectedMatches.length > limit,
          });
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

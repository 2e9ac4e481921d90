import { getAnswerState, sortConversation } from '../../../src/utils';
import { MINUTE_MS, toIsoTime } from '../../desktop';

test.each([
  ['by time', [2, 1, 3], [2, 0, 1]],
  ['by list order when times are equal', [1, 1, 1], [2, 1, 0]],
  [
    'after the previous message when a time is missing',
    [1, null, 3],
    [2, 1, 0],
  ],
])('messages are sorted newest first %s', (_, times, expectedIds) => {
  const messages = times.map((timeMs, id) => ({
    id,
    at: timeMs && toIsoTime(timeMs),
  }));
  expect(sortConversation(messages).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  [undefined, 0, 'idle'],
  [{ role: 'user' }, 1, 'awaited'],
  [{ role: 'user' }, 5, 'overdue'],
  [{ role: 'assistant', growing: true }, 1, 'growing'],
  [{ role: 'assistant', growing: null }, 1, 'idle'],
  [{ role: 'approval' }, 1, 'idle'],
])(
  'after %j and %d minutes, the answer is %s',
  (fields, minutes, expectedState) => {
    const message = fields && { ...fields, at: toIsoTime(0) };
    expect(getAnswerState(message, minutes * MINUTE_MS)).toBe(expectedState);
  },
);

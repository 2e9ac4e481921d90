import { loadOlderMessages } from '../../../src/redux';
import { buildMessage } from '../../desktop';
import { startPairedApp, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';

afterEach(stopTestApps);

const START_MS = Date.now() - 3_600_000;

/** Messages `m<first>` to `m<last>`, oldest first, one second apart. */
function buildMessages(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    buildMessage({
      id: `m${first + index}`,
      sentAt: new Date(START_MS + (first + index) * 1000).toISOString(),
    }),
  );
}

const listIds = app => app.getCache().messages.rows.map(message => message.id);

test('messages missed before a frame appear at the next refresh', async () => {
  const app = await startPairedApp({
    data: { messages: buildMessages(10, 10) },
  });
  app.server.setFaults({ dropFrames: true });
  app.desktop.addMessages(buildMessages(11, 12));
  app.server.setFaults({ dropFrames: false });
  app.desktop.addMessages(buildMessages(13, 13));
  await waitUntil(() => listIds(app).includes('m13'));

  await app.refresh();

  expect(listIds(app)).toEqual(['m13', 'm12', 'm11', 'm10']);
});

test('a message that arrives by socket, by poll and after a restart is one row', async () => {
  const app = await startPairedApp();
  app.desktop.addMessages(buildMessages(7, 7));
  await waitUntil(() => listIds(app).length > 0);

  await app.refresh();
  await app.restart();
  await app.refresh();

  expect(listIds(app)).toEqual(['m7']);
});

test('pairing reads only the newest page', async () => {
  const app = await startPairedApp({
    data: { messages: buildMessages(1, 450) },
  });

  expect(listIds(app)).toHaveLength(200);
  expect(app.getCache().messages.beforeId).toBe('m251');
});

test('older pages load until the desktop has none', async () => {
  const app = await startPairedApp({
    data: { messages: buildMessages(1, 450) },
  });

  await app.dispatch(loadOlderMessages(app.hostId));
  await app.dispatch(loadOlderMessages(app.hostId));

  expect(listIds(app)).toHaveLength(450);
  expect(app.getCache().messages.beforeId).toBeNull();
});

test.each([
  ['after a message', buildMessages(0, 0)],
  ['after an empty log', []],
])('a backlog of several pages %s is read whole', async (_, messages) => {
  const app = await startPairedApp({
    data: { messages },
    faults: { noSocket: true },
  });

  app.desktop.addMessages(buildMessages(1, 450));
  await app.refresh();

  expect(listIds(app)).toHaveLength(450 + messages.length);
});

test('a pruned cursor leaves no gap among the messages that the desktop still has', async () => {
  const app = await startPairedApp({
    data: { messages: buildMessages(1, 1) },
    faults: { noSocket: true },
  });

  app.desktop.addMessages(buildMessages(2, 451));
  app.desktop.pruneMessages(450);
  await app.refresh();

  expect(listIds(app)).toHaveLength(451);
});

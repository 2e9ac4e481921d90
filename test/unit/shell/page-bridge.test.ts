import { SHELL_TIMEOUTS_MS } from '../../../src/constants';
import { PageBridge } from '../../../src/services/shell/page-bridge';
import { getShellFailure } from '../../../src/services/shell/shell-error';

const REQUEST_TIMEOUT_MS = 1000;

let bridge;
let postedCalls;
let outcome;

async function receiveMessage(message) {
  bridge.receiveMessage(JSON.stringify(message));
  await jest.advanceTimersByTimeAsync(0);
}

function receiveResult(result) {
  return receiveMessage({
    type: 'result',
    requestId: postedCalls[0].requestId,
    result,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  postedCalls = [];
  bridge = new PageBridge();
  bridge.setHandle({ postMessage: text => postedCalls.push(JSON.parse(text)) });
  outcome = bridge
    .sendRequest('readText', ['all'], REQUEST_TIMEOUT_MS)
    .catch(getShellFailure);
});

afterEach(() => jest.useRealTimers());

test('fails a request, without posting it, when the page never loads', async () => {
  await jest.advanceTimersByTimeAsync(SHELL_TIMEOUTS_MS.pageResponse);
  expect(await outcome).toEqual({ kind: 'pageDied' });
  expect(postedCalls).toEqual([]);
});

describe('with a loaded page', () => {
  beforeEach(() => receiveMessage({ type: 'ready' }));

  test('resolves a request and clears its timer', async () => {
    await receiveResult('text');
    expect(await outcome).toBe('text');
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    '',
    '{',
    'null',
    '{"type":"openUrl"}',
    '{"type":"failure","requestId":1,"kind":"unknown"}',
  ])('ignores the invalid message %j', async text => {
    bridge.receiveMessage(text);
    await receiveResult('text');
    expect(await outcome).toBe('text');
  });

  test('rejects a result of the wrong type', async () => {
    await receiveResult(42);
    expect(await outcome).toEqual({ kind: 'protocolError' });
  });

  test('times out an unanswered request', async () => {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(await outcome).toEqual({ kind: 'timeout' });
  });

  test('fails a request when the page reloads', async () => {
    await receiveMessage({ type: 'ready' });
    expect(await outcome).toEqual({ kind: 'pageDied' });
  });

  test('keeps a request when React replaces the handle', async () => {
    bridge.setHandle(null);
    bridge.setHandle({ postMessage() {} });
    await jest.advanceTimersByTimeAsync(0);
    await receiveResult('text');
    expect(await outcome).toBe('text');
  });
});

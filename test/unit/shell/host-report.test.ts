import { getUsageHealth, listTopProcesses } from '../../../src/utils';

test.each([
  [84, 'ok'],
  [85, 'warning'],
  [95, 'down'],
])('%d of 100 bytes used is %s', (usedBytes, expectedHealth) => {
  expect(getUsageHealth({ usedBytes, totalBytes: 100 })).toBe(expectedHealth);
});

test.each([
  ['cpuPercent', [1, 7, 6, 5, 4]],
  ['memoryBytes', [7, 6, 5, 4, 3]],
])('lists the top five processes by %s', (sortKey, expectedPids) => {
  const processes = [1, 2, 3, 4, 5, 6, 7].map(pid => ({
    pid,
    cpuPercent: pid === 1 ? 50 : 0,
    memoryBytes: pid,
  }));

  const topProcesses = listTopProcesses(processes, sortKey);

  expect(topProcesses.map(({ pid }) => pid)).toEqual(expectedPids);
});

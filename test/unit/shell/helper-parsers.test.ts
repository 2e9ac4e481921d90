import fc from 'fast-check';
import { parseOverview } from '../../../src/services/host-helper/overview-parser';
import {
  parseDisks,
  parseProcesses,
} from '../../../src/services/host-helper/resource-parsers';
import {
  parseContainers,
  parseFailedServices,
} from '../../../src/services/host-helper/workload-parsers';

fc.configureGlobal({ seed: 7, numRuns: 200 });

const OLD_KERNEL_OVERVIEW = [
  'system: Linux 3.10.108',
  'uptime: 120.50 400.00',
  'load: 0.10 0.20 0.30 1/99 512',
  'cpus: 2',
  'MemTotal: 1000 kB',
  'MemFree: 100 kB',
  'Buffers: 50 kB',
  'Cached: 250 kB',
  'SwapTotal: 0 kB',
  'SwapFree: 0 kB',
];

const kibCounts = fc.integer({ min: 1, max: 2 ** 40 });
const printableText = fc.string({ unit: 'grapheme' });

test('memory is computed without MemAvailable on an old kernel', () => {
  expect(parseOverview(OLD_KERNEL_OVERVIEW.join('\n'), false).memory).toEqual({
    usedBytes: 600 * 1024,
    totalBytes: 1000 * 1024,
  });
});

test.each(OLD_KERNEL_OVERVIEW)(
  'an overview without "%s" is unreadable',
  missingLine => {
    const text = OLD_KERNEL_OVERVIEW.filter(line => line !== missingLine).join(
      '\n',
    );

    expect(parseOverview(text, false)).toBeNull();
  },
);

test('any disk is read back from its df row', () => {
  fc.assert(
    fc.property(
      kibCounts,
      kibCounts,
      printableText,
      (usedKib, freeKib, name) => {
        const mountPoint = `/mnt/${name}`;
        const row = `//nas/my share ${usedKib + freeKib}  ${usedKib} ${freeKib}  50% ${mountPoint}`;

        expect(parseDisks(row).rows).toEqual([
          {
            mountPoint,
            usedBytes: usedKib * 1024,
            totalBytes: (usedKib + freeKib) * 1024,
          },
        ]);
      },
    ),
  );
});

test.each([
  ['tmpfs 100 1 99 1% /run', false],
  ['tmpfs 100 99 1 99% /tmp', true],
  ['/dev/loop3 100 100 0 100% /snap/core/1', false],
  ['overlay 100 40 60 40% /var/lib/docker/overlay2/a/merged', false],
  ['/dev/sda1 100 40 60 40% /bind-mount', false],
  ['tank/media 100 40 60 40% /tank/media', true],
  ['/dev/sdb1 100 99 -4 104% /srv', true],
])('the df row "%s" is listed: %s', (row, isListed) => {
  const { rows } = parseDisks(`/dev/sda1 100 40 60 40% /\n${row}`);

  expect(rows).toHaveLength(isListed ? 2 : 1);
});

test('any process is read back from its row', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(3200),
      kibCounts,
      printableText,
      (pid, cpuPercent, residentKib, name) => {
        const row = `  ${pid} ${cpuPercent}.0  ${residentKib} ${name}`;

        expect(parseProcesses(row).rows).toEqual([
          { pid, name, cpuPercent, memoryBytes: residentKib * 1024 },
        ]);
      },
    ),
  );
});

test('a process list without process 1 is partial', () => {
  expect(parseProcesses('812 0.0 900 sh').isPartial).toBe(true);
});

test('no line of a service or container list is ever skipped', () => {
  const rows = fc.constantFrom(
    'a.service loaded failed failed A',
    'web Up 3 days',
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(rows, fc.string()), { maxLength: 4 }),
      lines => {
        const text = lines.join('\n');
        const lineCount = lines.filter(line => line.trim()).length;

        expect([undefined, lineCount]).toContain(
          parseFailedServices(text, false)?.length,
        );
        expect([undefined, lineCount]).toContain(parseContainers(text)?.length);
      },
    ),
  );
});

test('arbitrary text is unreadable, and never a figure', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.boolean(),
      (text, isMacOs) => {
        expect(parseOverview(text, isMacOs)).toBeNull();
        expect(parseDisks(text)).toBeNull();
        expect(parseProcesses(text)).toBeNull();
        expect(parseFailedServices(text, true)).toBeNull();
      },
    ),
  );
});

import { SECOND_MS } from '../../constants';
import type { HostOverview } from '../../types';

const KIB = 1024;
const MIB = KIB * KIB;

/** Returns a reader of the numbers in `name: value` lines, which gives NaN for a missing one. */
function createNumberReader(text: string) {
  const numbersByName = new Map(
    text.split('\n').map(line => {
      const [name, value = ''] = line.split(':');
      return [name, value.match(/\d+(\.\d+)?/g)];
    }),
  );
  return (name: string, index = 0) => Number(numbersByName.get(name)?.[index]);
}

type NumberReader = ReturnType<typeof createNumberReader>;
type Figures = Omit<HostOverview, 'system'>;

function readLinuxFigures(read: NumberReader): Figures {
  // Many NAS kernels predate MemAvailable.
  const availableKib = Number.isNaN(read('MemAvailable'))
    ? read('MemFree') + read('Buffers') + read('Cached')
    : read('MemAvailable');
  return {
    uptimeMs: read('uptime') * SECOND_MS,
    loadAverages: [read('load', 0), read('load', 1), read('load', 2)],
    cpuCount: read('cpus'),
    memory: {
      usedBytes: (read('MemTotal') - availableKib) * KIB,
      totalBytes: read('MemTotal') * KIB,
    },
    swap: {
      usedBytes: (read('SwapTotal') - read('SwapFree')) * KIB,
      totalBytes: read('SwapTotal') * KIB,
    },
  };
}

function readMacOsFigures(read: NumberReader): Figures {
  const pageBytes = read('Mach Virtual Memory Statistics');
  // Activity Monitor's "Memory Used": app, wired and compressed memory.
  const usedPageCount =
    read('Anonymous pages') -
    read('Pages purgeable') +
    read('Pages wired down') +
    read('Pages occupied by compressor');
  return {
    uptimeMs: (read('now') - read('kern.boottime')) * SECOND_MS,
    loadAverages: [
      read('vm.loadavg', 0),
      read('vm.loadavg', 1),
      read('vm.loadavg', 2),
    ],
    cpuCount: read('hw.ncpu'),
    memory: {
      usedBytes: usedPageCount * pageBytes,
      totalBytes: read('hw.memsize'),
    },
    swap: {
      usedBytes: read('vm.swapusage', 1) * MIB,
      totalBytes: read('vm.swapusage', 0) * MIB,
    },
  };
}

/** Null when any figure is missing. */
export function parseOverview(
  text: string,
  isMacOs: boolean,
): HostOverview | null {
  const read = createNumberReader(text);
  const figures = isMacOs ? readMacOsFigures(read) : readLinuxFigures(read);
  const system = /^system: (.+)$/m.exec(text)?.[1];
  const isComplete = [
    figures.uptimeMs,
    figures.cpuCount,
    ...figures.loadAverages,
    ...Object.values(figures.memory),
    ...Object.values(figures.swap),
  ].every(Number.isFinite);
  return system && isComplete ? { system, ...figures } : null;
}

import type { HostDisk, HostSections } from '../../types';
import { getUsageHealth, getUsedFraction } from '../../utils';

const KIB = 1024;

/** `df -Pk`: source, size, used, available, percentage and mount point. Both ends may hold spaces. */
const DISK_ROW = /^(.*?\S) +\d+ +(\d+) +(-?\d+) +\d+% +(\/.*)$/gm;
/** Process id, CPU percentage, resident KiB and name. */
const PROCESS_ROW = /^ *(\d+) +(\d+\.\d+) +(\d+) (.*)$/gm;

const VIRTUAL_SOURCE = /^(devtmpfs|udev|devfs|efivarfs|overlay|none|map .*)$/;
const MEMORY_SOURCE = /^(tmpfs|shm)$/;
/** Read-only images, which are always full, and the volumes that macOS keeps for itself. */
const SYSTEM_MOUNT_POINT =
  /^\/(rom$|snap\/|var\/lib\/snapd\/|System\/Volumes\/(?!Data$))/;

function isRelevantDisk(source: string, disk: HostDisk): boolean {
  if (disk.mountPoint === '/') {
    return true;
  }
  if (MEMORY_SOURCE.test(source)) {
    return getUsageHealth(disk) !== 'ok';
  }
  return (
    !VIRTUAL_SOURCE.test(source) && !SYSTEM_MOUNT_POINT.test(disk.mountPoint)
  );
}

/** Fullest first. Null when no disk can be read. */
export function parseDisks(text: string): HostSections['disks'] | null {
  const diskByDevice = new Map<string, HostDisk>();
  for (const match of text.matchAll(DISK_ROW)) {
    const [, source = '', usedKib, availableKib, mountPoint = ''] = match;
    const usedBytes = Number(usedKib) * KIB;
    const totalBytes = usedBytes + Math.max(0, Number(availableKib)) * KIB;
    const disk = { mountPoint, usedBytes, totalBytes };
    // A bind mount repeats its device.
    const device = source.startsWith('/dev/') ? source : mountPoint;
    if (
      totalBytes > 0 &&
      isRelevantDisk(source, disk) &&
      !diskByDevice.has(device)
    ) {
      diskByDevice.set(device, disk);
    }
  }
  const rows = [...diskByDevice.values()].sort(
    (left, right) => getUsedFraction(right) - getUsedFraction(left),
  );
  return rows.length > 0
    ? { rows, isPartial: /^incomplete$/m.test(text) }
    : null;
}

/** Null when no process can be read. */
export function parseProcesses(text: string): HostSections['processes'] | null {
  const rows = Array.from(
    text.matchAll(PROCESS_ROW),
    ([, pid, cpuPercent, residentKib, name = '']) => ({
      pid: Number(pid),
      name,
      cpuPercent: Number(cpuPercent),
      memoryBytes: Number(residentKib) * KIB,
    }),
  );
  return rows.length > 0
    ? { rows, isPartial: !rows.some(({ pid }) => pid === 1) }
    : null;
}

import {
  HELPER_COMMAND,
  OUTPUT_MARKER,
  type HelperTask,
} from '../../../src/services/host-helper/helper-script';

const INITIAL_UPTIME_MS = 41 * 24 * 3600 * 1000;
const TASK_CALL = /^(\w+) '(.*)'\n\} <\/dev\/null$/m;

const MEMORY_LINES = [
  'MemTotal:       16054312 kB',
  'MemAvailable:    9542040 kB',
  'SwapTotal:       2097148 kB',
  'SwapFree:        2097148 kB',
];

const DISK_LINES = [
  'Filesystem 1024-blocks       Used Available Capacity Mounted on',
  '/dev/sda1    102626232   42991616  59634616      42% /',
  'tmpfs          1605432       1820   1603612       1% /run',
  '/dev/sdb1   3844640564 3498622913 346017651      91% /srv',
];

const PROCESS_LINES = [
  '1 0.0 12480 systemd',
  '612 0.9 98304 dockerd',
  '845 2.0 24576 nginx',
  '1290 21.8 1887436 postgres',
  '1377 11.9 2516582 java',
  '2051 5.0 65536 smbd',
];

const SERVICE_LOG_LINES = [
  'systemd[1]: Starting backup.service - Nightly backup...',
  'backup[8841]: Copying /srv/projects to /srv/backups',
  'backup[8841]: Quota exceeded on /srv/backups',
  "systemd[1]: backup.service: Failed with result 'exit-code'.",
];

/** Answers the helper script as a Linux host would. Nothing runs on the developer's machine. */
export function createDemoHelper() {
  const failedServices = new Map([['backup.service', 'Nightly backup']]);
  const containers = new Map([
    ['proxy', 'Up 12 days'],
    ['reports', 'Exited (137) 18 minutes ago'],
    ['wiki', 'Up 3 days (healthy)'],
  ]);
  let bootedAtMs = Date.now() - INITIAL_UPTIME_MS;
  /** Each task with its argument, in order. */
  const receivedCalls: string[] = [];

  const tasks: Record<HelperTask, (name: string) => string[]> = {
    read_overview: () => [
      'system: Linux 6.1.0-28-amd64',
      `uptime: ${(Date.now() - bootedAtMs) / 1000}`,
      'load: 0.42 0.37 0.31 1/312 9120',
      'cpus: 4',
      ...MEMORY_LINES,
    ],
    read_disks: () => DISK_LINES,
    read_processes: () => PROCESS_LINES,
    read_services: () =>
      [...failedServices].map(
        ([name, description]) => `${name} loaded failed failed ${description}`,
      ),
    read_containers: () => [...containers].map(entry => entry.join(' ')),
    read_service_log: () => SERVICE_LOG_LINES,
    read_container_log: name => [`Starting ${name}`, 'Listening on port 8080'],
    restart_service(name) {
      failedServices.delete(name);
      return [];
    },
    restart_container(name) {
      containers.set(name, 'Up 1 second');
      return [name];
    },
    reboot_host() {
      bootedAtMs = Date.now();
      return [];
    },
  };

  function handleExec({ command, stdin }: { command: string; stdin: string }) {
    const [, task = '', name = ''] = TASK_CALL.exec(stdin) ?? [];
    if (command !== HELPER_COMMAND || !Object.hasOwn(tasks, task)) {
      return { stderr: 'The demo host runs only the helper.\n', exitStatus: 1 };
    }
    receivedCalls.push(`${task} ${name}`.trim());
    const lines = [`${OUTPUT_MARKER}Linux`, ...tasks[task as HelperTask](name)];
    return { stdout: `${lines.join('\n')}\n`, exitStatus: 0 };
  }

  return { handleExec, receivedCalls };
}

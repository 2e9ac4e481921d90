import type { HostWorkload } from '../../types';

/** Unit, load state, active state, sub-state and description. Some versions keep the leading bullet. */
const SYSTEMD_ROW =
  /^(?:[*●] )? *([\w:.@\\-]+) +\S+ +(failed|activating) +\S+(?: +(.*))?$/;
/** Process id (0 when not running), last exit status or a flag, and label. */
const LAUNCHD_ROW = /^\s+(\d+|-) +(\S+)\s+(\S.*)$/;
const CONTAINER_ROW = /^([a-zA-Z0-9][\w.-]*) (.+)$/;

/** In display order. The first match decides. */
const CONTAINER_STATE_RULES: [HostWorkload['state'], RegExp][] = [
  // Status 143 is SIGTERM, which an ordinary stop sends.
  ['failed', /^(Dead|Exited \((?!0\)|143\)))/],
  ['restarting', /^Restarting/],
  ['unhealthy', /^Up .*\(unhealthy\)/],
  ['running', /^Up (?!.*\(Paused\))/],
  ['stopped', /^/],
];

function listLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trimEnd())
    .filter(Boolean);
}

/** Null when any line does not match, since a skipped line could be the failed workload. */
function matchEveryLine(text: string, pattern: RegExp) {
  const matches = listLines(text).map(line => pattern.exec(line));
  return matches.every(match => match !== null) ? matches : null;
}

function parseSystemdUnits(text: string): HostWorkload[] | null {
  return (
    matchEveryLine(text, SYSTEMD_ROW)?.map(
      ([, name = '', activeState, detail = '']) => ({
        kind: 'service',
        name,
        state: activeState === 'failed' ? 'failed' : 'restarting',
        detail,
      }),
    ) ?? null
  );
}

function parseLaunchdServices(text: string): HostWorkload[] | null {
  const [, ...domainTexts] = text.split(/^domain /m);
  const services: HostWorkload[] = [];
  for (const domainText of domainTexts) {
    const [, domain, table] =
      /^(\S+)\n\tservices = \{\n([^]*)\t\}\n$/.exec(domainText) ?? [];
    const rows =
      table === undefined ? null : matchEveryLine(table, LAUNCHD_ROW);
    if (!rows) {
      return null;
    }
    for (const [, pid, exitStatus = '', label = ''] of rows) {
      const hasFailed = !Number(pid) && /^-?[1-9]/.test(exitStatus);
      // Apple's on-demand jobs end with other statuses than 0 on a healthy Mac.
      if (hasFailed && !label.startsWith('com.apple.')) {
        services.push({
          kind: 'service',
          name: `${domain}/${label}`,
          state: 'failed',
          detail: `exit ${exitStatus}`,
        });
      }
    }
  }
  return domainTexts.length > 0 ? services : null;
}

export function parseFailedServices(
  text: string,
  isMacOs: boolean,
): HostWorkload[] | null {
  return isMacOs ? parseLaunchdServices(text) : parseSystemdUnits(text);
}

/** Those in trouble come first. */
export function parseContainers(text: string): HostWorkload[] | null {
  const containers = matchEveryLine(text, CONTAINER_ROW)?.map(
    ([, name = '', detail = '']): HostWorkload => {
      const [state = 'stopped'] =
        CONTAINER_STATE_RULES.find(([, pattern]) => pattern.test(detail)) ?? [];
      return { kind: 'container', name, state, detail };
    },
  );
  return containers
    ? CONTAINER_STATE_RULES.flatMap(([state]) =>
        containers.filter(container => container.state === state),
      )
    : null;
}

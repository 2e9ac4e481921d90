import type { TFunction } from 'i18next';
import * as v from 'valibot';
import { MAX_PORTS_PER_SCAN, PORT_PRESETS } from '../../constants';
import type { StackRoutes } from '../../types';
import {
  hasSameItems,
  parseHostInput,
  parsePortList,
  type PortListError,
} from '../../utils';

export const PORT_CHOICES = [
  'common',
  'ssh',
  'web',
  'database',
  'infrastructure',
  'custom',
] as const;

// Enough to recognise the entry that a message quotes.
const MAX_QUOTED_LENGTH = 20;

function describePortListError(problem: PortListError, t: TFunction): string {
  return 'entry' in problem
    ? t(`portCheck.portsError.${problem.error}`, {
        entry: problem.entry.slice(0, MAX_QUOTED_LENGTH),
      })
    : t(`portCheck.portsError.${problem.error}`, { limit: MAX_PORTS_PER_SCAN });
}

/** A port typed with the host, as in `nas.local:5001`, is checked along with the chosen ones. */
export function createPortCheckSchema(t: TFunction) {
  return v.pipe(
    v.object({
      host: v.string(),
      choice: v.picklist(PORT_CHOICES),
      ports: v.string(),
    }),
    v.rawTransform(({ dataset: { value: form }, addIssue, NEVER }) => {
      function addFieldIssue(key: 'host' | 'ports', message: string) {
        addIssue({
          message,
          path: [
            {
              type: 'object',
              origin: 'value',
              input: form,
              key,
              value: form[key],
            },
          ],
        });
      }

      const target = parseHostInput(form.host);
      const isHostValid = typeof target !== 'string';
      const chosenPorts =
        form.choice === 'custom'
          ? form.ports
          : PORT_PRESETS[form.choice].join();
      const ports = parsePortList(
        isHostValid && target.port
          ? `${target.port},${chosenPorts}`
          : chosenPorts,
      );
      if (!isHostValid) {
        addFieldIssue('host', t(`portCheck.hostError.${target}`));
      }
      if (!Array.isArray(ports)) {
        addFieldIssue('ports', describePortListError(ports, t));
      }
      return isHostValid && Array.isArray(ports)
        ? { host: target.host, ports }
        : NEVER;
    }),
  );
}

export function getPortCheckDefaults({
  host = '',
  port,
  ports = port ? [port] : PORT_PRESETS.common,
}: StackRoutes['PortCheck'] = {}) {
  const sortedPorts = [...ports].sort((left, right) => left - right);
  const choice =
    PORT_CHOICES.find(
      preset =>
        preset !== 'custom' && hasSameItems(PORT_PRESETS[preset], sortedPorts),
    ) ?? 'custom';
  return {
    host,
    choice,
    ports: choice === 'custom' ? sortedPorts.join(', ') : '',
  };
}

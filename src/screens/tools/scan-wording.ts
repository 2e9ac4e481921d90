import type { TFunction } from 'i18next';
import moment from 'moment';
import { DISCOVERY_TYPES, PORT_SERVICE_NAMES } from '../../constants';
import type { Formatter } from '../../i18n';
import type {
  DiscoveryReport,
  NetworkReport,
  PortReport,
  ScanResult,
} from '../../types';
import {
  countOpenPorts,
  groupServicesByDevice,
  joinDetails,
  listPortRows,
} from '../../utils';
import { listLocalFields, listTunnelFields } from './network-fields';

/** A DNS-SD type in plain words. */
export function describeServiceType(type: string, t: TFunction): string {
  const knownType = DISCOVERY_TYPES.find(candidate => candidate === type);
  return knownType ? t(`discovery.type.${knownType}`) : type;
}

/** `ssh, http` for `_ssh._tcp` and `_http._tcp`. */
export function formatServiceTypes(types: readonly string[]): string {
  return types.map(type => type.slice(1, type.indexOf('.'))).join(', ');
}

export function getScanTitle(result: ScanResult, t: TFunction): string {
  if (result.target === '' && result.kind === 'network') {
    return t(`networkCheck.connection.${result.payload.connection}`);
  }
  return result.target || t(`scans.kind.${result.kind}`);
}

export function summarizeScan(
  { kind, payload }: ScanResult,
  t: TFunction,
): string {
  switch (kind) {
    case 'network':
      return payload.ipv4Addresses[0] ?? payload.ipv6Addresses[0] ?? '';
    case 'discovery':
      return t('discovery.serviceCount', { count: payload.services.length });
    case 'ports':
      return t('portCheck.openOfTotal', {
        openCount: countOpenPorts(payload),
        totalCount: payload.portCount,
      });
  }
}

/** What a discovery missed, one sentence each. */
export function listDiscoveryNotes(
  report: DiscoveryReport,
  t: TFunction,
): string[] {
  const { services, failedTypes, isTruncated } = report;
  return [
    ...(isTruncated
      ? [t('discovery.truncated', { limit: services.length })]
      : []),
    ...(failedTypes.length > 0
      ? [t('discovery.failedTypes', { types: formatServiceTypes(failedTypes) })]
      : []),
  ];
}

function listNetworkLines(report: NetworkReport, t: TFunction): string[] {
  const meshField = {
    label: t('networkCheck.mesh.title'),
    value: t(`networkCheck.mesh.status.${report.meshStatus}`),
  };
  return [
    ...listLocalFields(report, t),
    meshField,
    ...listTunnelFields(report, t),
  ].map(({ label, value }) => `${label}: ${value}`);
}

function listDiscoveryLines(report: DiscoveryReport, t: TFunction): string[] {
  const deviceLines = groupServicesByDevice(report.services).flatMap(device => [
    joinDetails(device.name, device.host, device.model),
    ...device.services.map(
      ({ name, type, port }) =>
        `  ${joinDetails(port, describeServiceType(type, t), type, name)}`,
    ),
  ]);
  return [...deviceLines, ...listDiscoveryNotes(report, t)];
}

function listPortLines(
  report: PortReport,
  t: TFunction,
  { formatLatency }: Formatter,
): string[] {
  return listPortRows(report).map(({ port, state, latencyMs }) =>
    joinDetails(
      port,
      PORT_SERVICE_NAMES[port],
      t(`portCheck.state.${state}`),
      latencyMs !== null && formatLatency(latencyMs),
    ),
  );
}

function listReportLines(
  { kind, payload }: ScanResult,
  t: TFunction,
  formatter: Formatter,
): string[] {
  switch (kind) {
    case 'network':
      return listNetworkLines(payload, t);
    case 'discovery':
      return listDiscoveryLines(payload, t);
    case 'ports':
      return listPortLines(payload, t, formatter);
  }
}

/** Plain text for a ticket or a message. The time has its offset, as the reader may be elsewhere. */
export function formatScanText(
  result: ScanResult,
  t: TFunction,
  formatter: Formatter,
): string {
  return [
    joinDetails(
      t(`scans.kind.${result.kind}`),
      result.target,
      summarizeScan(result, t),
    ),
    moment(result.at).format('YYYY-MM-DD HH:mm Z'),
    '',
    ...listReportLines(result, t, formatter),
  ].join('\n');
}

import type { TFunction } from 'i18next';
import type { NetworkReport } from '../../types';
import { formatSubnetMask, isIpv6Address } from '../../utils';

export interface NetworkField {
  label: string;
  value: string;
  /** `note` is a word about a value, so it is not copied. */
  format: 'name' | 'address' | 'note';
}

function listAddressFields(
  label: string,
  values: readonly string[],
): NetworkField[] {
  return values.map(value => ({ label, value, format: 'address' }));
}

export function listLocalFields(
  report: NetworkReport,
  t: TFunction,
): NetworkField[] {
  const listRequiredFields = (
    label: string,
    values: readonly string[],
  ): NetworkField[] =>
    values.length > 0
      ? listAddressFields(label, values)
      : [{ label, value: t('common.none'), format: 'note' }];
  const wifiNameField: NetworkField = {
    label: t('networkCheck.wifiName'),
    value: report.wifiName ?? t('networkCheck.notAvailable'),
    format: report.wifiName === null ? 'note' : 'name',
  };
  const ipv4Subnets = report.subnets.filter(subnet => !isIpv6Address(subnet));
  return [
    ...(report.connection === 'wifi' ? [wifiNameField] : []),
    ...listRequiredFields(t('networkCheck.ipv4'), report.ipv4Addresses),
    ...listAddressFields(t('networkCheck.subnet'), ipv4Subnets),
    ...listAddressFields(t('networkCheck.subnetMask'), [
      ...new Set(ipv4Subnets.map(formatSubnetMask)),
    ]),
    ...listRequiredFields(t('networkCheck.ipv6'), report.ipv6Addresses),
    ...listAddressFields(
      t('networkCheck.ipv6Prefix'),
      report.subnets.filter(isIpv6Address),
    ),
  ];
}

export function listTunnelFields(
  report: NetworkReport,
  t: TFunction,
): NetworkField[] {
  return listAddressFields(
    t('networkCheck.mesh.address'),
    report.tunnelAddresses,
  );
}

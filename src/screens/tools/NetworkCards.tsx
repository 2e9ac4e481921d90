import { useTranslation } from 'react-i18next';
import { KeyValueRow, SummaryCard } from '../../components';
import { useCopyText } from '../../hooks';
import type { StatusTone } from '../../themes';
import type { MeshStatus, NetworkReport } from '../../types';
import {
  listLocalFields,
  listTunnelFields,
  type NetworkField,
} from './network-fields';

const MESH_TONES: Record<MeshStatus, StatusTone> = {
  tailscale: 'ok',
  mesh: 'ok',
  vpn: 'monitorStopped',
  off: 'unknown',
};

export function NetworkCards({ report }: { report: NetworkReport }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { connection, meshStatus } = report;
  const isConnected = connection !== 'none';

  function renderField({ label, value, format }: NetworkField) {
    return (
      <KeyValueRow
        key={`${label} ${value}`}
        label={label}
        value={value}
        mono={format === 'address'}
        tone={format === 'note' ? 'secondary' : undefined}
        onCopy={format === 'note' ? undefined : copyText}
      />
    );
  }

  return (
    <>
      <SummaryCard
        title={t(`networkCheck.connection.${connection}`)}
        subtitle={t(
          isConnected ? 'networkCheck.copyHint' : 'networkCheck.joinHint',
        )}
        gap="none"
      >
        {isConnected && listLocalFields(report, t).map(renderField)}
      </SummaryCard>
      <SummaryCard
        title={t('networkCheck.mesh.title')}
        subtitle={t(`networkCheck.mesh.detail.${meshStatus}`)}
        badge={{
          label: t(`networkCheck.mesh.status.${meshStatus}`),
          tone: MESH_TONES[meshStatus],
        }}
        gap="none"
      >
        {meshStatus !== 'off' && listTunnelFields(report, t).map(renderField)}
      </SummaryCard>
    </>
  );
}

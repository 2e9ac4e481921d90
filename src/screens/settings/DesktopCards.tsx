import { useTranslation } from 'react-i18next';
import { CodeBlock, KeyValueRow, SummaryCard } from '../../components';
import {
  useConnectionSummary,
  useCopyText,
  useStoreSelector,
} from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectIsFresh, selectNowMs } from '../../redux';
import type { DesktopPermission, PairedHost } from '../../types';
import { getDesktopAddress, formatFingerprint } from '../../utils';

const PERMISSIONS: readonly DesktopPermission[] = [
  'incidents',
  'approvals',
  'power',
  'ai',
  'shell',
];

function RouteRow({ label, url }: { label: string; url: string | null }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return url === null ? (
    <KeyValueRow label={label} value={t('common.none')} tone="secondary" />
  ) : (
    <KeyValueRow
      mono
      label={label}
      value={getDesktopAddress(url)}
      onCopy={copyText}
    />
  );
}

export function ConnectionCard({ host }: { host: PairedHost }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const nowMs = useStoreSelector(selectNowMs);
  const summary = useConnectionSummary(host.id);
  return (
    <SummaryCard
      title={t('settings.desktop.connection')}
      subtitle={summary.text}
      gap="none"
    >
      <RouteRow label={t('common.route.lan')} url={host.lanUrl} />
      <RouteRow label={t('common.route.mesh')} url={host.meshUrl} />
      <KeyValueRow
        label={t('settings.desktop.lastSeen')}
        value={
          host.lastSeenAt
            ? formatDateTime(Date.parse(host.lastSeenAt), nowMs)
            : t('settings.desktop.never')
        }
      />
      <KeyValueRow
        label={t('settings.desktop.pairedAt')}
        value={formatDateTime(Date.parse(host.pairedAt), nowMs)}
      />
    </SummaryCard>
  );
}

export function AccessCard({ host }: { host: PairedHost }) {
  const { t } = useTranslation();
  const isFresh = useStoreSelector(state => selectIsFresh(state, host.id));
  return (
    <SummaryCard
      title={t('settings.desktop.access')}
      subtitle={t(
        isFresh
          ? 'settings.desktop.accessCurrent'
          : 'settings.desktop.accessLastSeen',
      )}
      gap="none"
    >
      <KeyValueRow
        label={t('settings.desktop.licence')}
        value={t(
          host.licenceActive
            ? 'settings.desktop.licenceActive'
            : 'settings.desktop.licenceInactive',
        )}
        tone={host.licenceActive ? undefined : 'down'}
      />
      {PERMISSIONS.map(permission => {
        const isGranted = host.permissions.includes(permission);
        return (
          <KeyValueRow
            key={permission}
            label={t(`settings.desktop.permission.${permission}`)}
            value={t(
              isGranted
                ? 'settings.desktop.allowed'
                : 'settings.desktop.notAllowed',
            )}
            tone={isGranted ? undefined : 'warning'}
          />
        );
      })}
    </SummaryCard>
  );
}

export function FingerprintCard({ host }: { host: PairedHost }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <SummaryCard
      title={t('settings.desktop.fingerprint')}
      subtitle={t('settings.desktop.fingerprintHint')}
    >
      <CodeBlock
        code={formatFingerprint(host.certPinSha256)}
        onCopy={copyText}
      />
    </SummaryCard>
  );
}

import Network from 'lucide-react-native/icons/network';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  CardHeading,
  Column,
  Icon,
  Row,
  StatusCard,
  Text,
} from '../../components';
import { useStoreSelector, useTimeLabel } from '../../hooks';
import {
  selectAreChecksExpired,
  selectIsPlaceDown,
  selectOutageSummary,
  selectTodayStartMs,
} from '../../redux';
import { joinDetails, type Outage, type OutageCause } from '../../utils';
import { AcknowledgementLine } from './AcknowledgementLine';
import {
  describeOutageAcknowledgement,
  getIncidentBadge,
  SEVERITY_TONES,
} from './incident-appearance';
import { useNodeAndPlace } from './useNodeAndPlace';

interface OutageCardProps {
  hostId: string;
  outage: Outage;
  footer?: ReactNode;
  onPress?: (leadIncidentId: string) => void;
}

const CAUSE_ICONS = { power: ZapOff, root: Network };

export function OutageCard({
  hostId,
  outage,
  footer,
  onPress,
}: OutageCardProps) {
  const { t } = useTranslation();
  const formatTimeLabel = useTimeLabel();
  const todayStartMs = useStoreSelector(selectTodayStartMs);
  const { root, incidents } = outage;
  const { place } = useNodeAndPlace(hostId, root.id);
  const areChecksExpired = useStoreSelector(state =>
    selectAreChecksExpired(state, hostId),
  );
  const isPlaceDown = useStoreSelector(state =>
    selectIsPlaceDown(state, hostId, root.placeId),
  );
  const { leadIncident, severity, cause } = useStoreSelector(
    state => selectOutageSummary(state, hostId, outage),
    (left, right) =>
      left.leadIncident === right.leadIncident &&
      left.severity === right.severity &&
      shallowEqual(left.cause, right.cause),
  );

  function describeCause(likelyCause: OutageCause): string {
    return likelyCause.kind === 'power'
      ? t('incidents.outage.powerCause', {
          context:
            Date.parse(likelyCause.onBatterySince) < todayStartMs
              ? 'earlierDay'
              : undefined,
          ups: likelyCause.upsName,
          batteryTime: formatTimeLabel(likelyCause.onBatterySince),
          root: root.name,
          failureTime: formatTimeLabel(likelyCause.failedAt),
        })
      : t('incidents.outage.rootCause', {
          root: root.name,
          count: likelyCause.dependentCount,
        });
  }

  const title = areChecksExpired
    ? t('incidents.outage.unconfirmedTitle', { name: root.name })
    : t('incidents.outage.title', {
        name: isPlaceDown && place ? place.name : root.name,
      });
  const subtitle = joinDetails(
    !isPlaceDown && place?.name,
    t('incidents.outage.incidentCount', { count: incidents.length }),
    leadIncident.openedAt &&
      t('incidents.outage.since', {
        time: formatTimeLabel(leadIncident.openedAt),
      }),
  );
  const badge = getIncidentBadge(t, incidents[0]!);
  const causeText = cause && describeCause(cause);
  const acknowledgement = describeOutageAcknowledgement(t, incidents);

  return (
    <StatusCard
      tone={SEVERITY_TONES[severity]}
      label={joinDetails(
        title,
        badge.label,
        subtitle,
        causeText,
        acknowledgement,
      )}
      onPress={onPress && (() => onPress(leadIncident.id))}
      footer={footer}
    >
      <Column gap="sm">
        <CardHeading title={title} subtitle={subtitle} badge={badge} />
        {cause && (
          <Row gap="sm" align="flex-start">
            <Icon icon={CAUSE_ICONS[cause.kind]} tone="warning" />
            <Text>{causeText}</Text>
          </Row>
        )}
        {acknowledgement && <AcknowledgementLine text={acknowledgement} />}
      </Column>
    </StatusCard>
  );
}

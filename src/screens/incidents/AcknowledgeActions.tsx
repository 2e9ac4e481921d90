import { useTranslation } from 'react-i18next';
import { CommandButton } from '../commands/CommandButton';
import { AcknowledgeAllButton } from './AcknowledgeAllButton';

interface AcknowledgeActionsProps {
  hostId: string;
  incidentId: string;
  /** The open incidents among this one and the rest of its outage. */
  openIds: string[];
}

export function AcknowledgeActions({
  hostId,
  incidentId,
  openIds,
}: AcknowledgeActionsProps) {
  const { t } = useTranslation();
  const areOthersOpen = openIds.some(id => id !== incidentId);
  return (
    <>
      {areOthersOpen && (
        <AcknowledgeAllButton hostId={hostId} incidentIds={openIds} />
      )}
      {openIds.includes(incidentId) && (
        <CommandButton
          command={{ kind: 'acknowledge', hostId, incidentIds: [incidentId] }}
          {...(areOthersOpen && {
            compact: true,
            variant: 'secondary',
            label: t('incidents.detail.acknowledgeOnlyThis'),
          })}
        />
      )}
    </>
  );
}

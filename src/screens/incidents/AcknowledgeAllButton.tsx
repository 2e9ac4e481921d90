import { useTranslation } from 'react-i18next';
import { CommandButton } from '../commands/CommandButton';

interface AcknowledgeAllButtonProps {
  hostId: string;
  /** The open incidents of one outage. */
  incidentIds: string[];
}

export function AcknowledgeAllButton({
  hostId,
  incidentIds,
}: AcknowledgeAllButtonProps) {
  const { t } = useTranslation();
  return (
    <CommandButton
      command={{ kind: 'acknowledge', hostId, incidentIds }}
      label={t('incidents.outage.acknowledgeAll', {
        count: incidentIds.length,
      })}
    />
  );
}

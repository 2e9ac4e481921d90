import { useTranslation } from 'react-i18next';
import { DetailHeader, FormBody, SectionHeading } from '../../components';
import { useDesktopRead, useStoreSelector } from '../../hooks';
import {
  readIncidentTimeline,
  selectHasPermission,
  selectHost,
  selectHosts,
  selectIncidentOutage,
  selectRow,
} from '../../redux';
import type { Incident, ScreenProps } from '../../types';
import { listOpenIncidentIds, type Outage } from '../../utils';
import { AskAboutButton } from '../assistant/AskAboutButton';
import { CommandButton } from '../commands/CommandButton';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { useRefreshAction } from '../desktop/useRefreshAction';
import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { DiscardNoteDialog } from './DiscardNoteDialog';
import { IncidentOutage } from './IncidentOutage';
import { IncidentSummary } from './IncidentSummary';
import { IncidentTimeline } from './IncidentTimeline';
import { MissingIncident } from './MissingIncident';
import { NoteForm } from './NoteForm';
import { useNoteForm, type NoteFormState } from './useNoteForm';

interface IncidentBodyProps {
  hostId: string;
  incident: Incident;
  outage: Outage | undefined;
  /** Whether the footer acknowledges other incidents of `outage` too. */
  areOthersOpen: boolean;
  /** Null without the permission to add notes. */
  noteForm: NoteFormState | null;
}

function IncidentBody({
  hostId,
  incident,
  outage,
  areOthersOpen,
  noteForm,
}: IncidentBodyProps) {
  const { t } = useTranslation();
  const timeline = useDesktopRead(readIncidentTimeline, hostId, incident);
  return (
    <FormBody gap="md">
      {outage && (
        <>
          <IncidentOutage hostId={hostId} outage={outage} />
          <SectionHeading title={t('incidents.detail.thisIncident')} />
        </>
      )}
      <IncidentSummary hostId={hostId} incident={incident} />
      {areOthersOpen && incident.state === 'open' && (
        <CommandButton
          compact
          variant="secondary"
          label={t('incidents.detail.acknowledgeOnlyThis')}
          command={{ kind: 'acknowledge', hostId, incidentIds: [incident.id] }}
        />
      )}
      <AskAboutButton hostId={hostId} incidentId={incident.id} />
      <IncidentTimeline
        incident={incident}
        entries={timeline.value}
        failure={timeline.failure}
        onRetry={timeline.reload}
      />
      {noteForm && (
        <NoteForm
          hostId={hostId}
          incidentId={incident.id}
          form={noteForm}
          onAdded={timeline.reload}
        />
      )}
    </FormBody>
  );
}

export function IncidentDetailScreen({
  navigation,
  route,
}: ScreenProps<'IncidentDetail'>) {
  const { hostId, incidentId } = route.params;
  const { t } = useTranslation();
  const refreshAction = useRefreshAction(hostId);
  const noteForm = useNoteForm();
  const incident = useStoreSelector(state =>
    selectRow(state, hostId, 'incidents', incidentId),
  );
  const outage = useStoreSelector(state =>
    selectIncidentOutage(state, hostId, incidentId),
  );
  const isPermitted = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'incidents'),
  );
  const desktopName = useStoreSelector(state =>
    selectHosts(state).length > 1 ? selectHost(state, hostId)?.name : undefined,
  );
  const openIds =
    incident && isPermitted
      ? listOpenIncidentIds(outage?.incidents ?? [incident])
      : [];
  const areOthersOpen = openIds.some(id => id !== incidentId);

  return (
    <>
      <DesktopFrame
        hostId={hostId}
        header={
          <DetailHeader
            title={t('incidents.detail.title')}
            subtitle={desktopName}
            onBack={navigation.goBack}
            action={refreshAction}
          />
        }
        footer={
          openIds.length > 0 &&
          (areOthersOpen ? (
            <AcknowledgeAllButton hostId={hostId} incidentIds={openIds} />
          ) : (
            <CommandButton
              command={{ kind: 'acknowledge', hostId, incidentIds: openIds }}
            />
          ))
        }
      >
        {incident ? (
          <IncidentBody
            hostId={hostId}
            incident={incident}
            outage={outage}
            areOthersOpen={areOthersOpen}
            noteForm={isPermitted ? noteForm : null}
          />
        ) : (
          <MissingIncident hostId={hostId} />
        )}
      </DesktopFrame>
      <DiscardNoteDialog form={noteForm} />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  List,
  SectionHeading,
  Sheet,
  TextButton,
} from '../../components';
import type { Outage } from '../../utils';
import { IncidentRow } from './IncidentRow';
import { OutageCard } from './OutageCard';

function listRootFirst({ root, incidents }: Outage) {
  return [
    ...incidents.filter(({ nodeId }) => nodeId === root.id),
    ...incidents.filter(({ nodeId }) => nodeId !== root.id),
  ];
}

/** The outage that an incident belongs to, with a sheet of all its incidents. */
export function IncidentOutage({
  hostId,
  outage,
}: {
  hostId: string;
  outage: Outage;
}) {
  const { t } = useTranslation();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const closeSheet = () => setSheetVisible(false);
  return (
    <Column gap="sm">
      <SectionHeading
        title={t('incidents.outage.partOf')}
        trailing={
          <TextButton
            label={t('incidents.outage.showAll', {
              total: outage.incidents.length,
            })}
            onPress={() => setSheetVisible(true)}
          />
        }
      />
      <OutageCard hostId={hostId} outage={outage} />
      <Sheet
        visible={isSheetVisible}
        title={t('incidents.outage.sheetTitle')}
        onClose={closeSheet}
        scrollable={false}
      >
        <List
          fitContent
          data={listRootFirst(outage)}
          keyExtractor={incident => incident.id}
          renderItem={({ item }) => (
            <IncidentRow
              hostId={hostId}
              incidentId={item.id}
              onOpen={closeSheet}
            />
          )}
        />
      </Sheet>
    </Column>
  );
}

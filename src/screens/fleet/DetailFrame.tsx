import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Placeholder, ScrollBody } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectIsFresh } from '../../redux';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { useRefreshAction } from '../desktop/useRefreshAction';

interface DetailFrameProps {
  hostId: string;
  kind: 'node' | 'place';
  /** Undefined when the record is not cached. */
  name: string | undefined;
  children: ReactNode;
}

/** The frame of Node Detail and Place Detail. It says so when their record is gone. */
export function DetailFrame({
  hostId,
  kind,
  name,
  children,
}: DetailFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshAction = useRefreshAction(hostId);
  // A link can be newer than the cache, so only fresh data shows that a record was removed.
  const absence = useStoreSelector(state =>
    selectIsFresh(state, hostId) ? 'removed' : 'notLoaded',
  );

  const header = (
    <DetailHeader
      title={name ?? t(`fleet.missing.${kind}.header`)}
      onBack={navigation.goBack}
      action={refreshAction}
    />
  );
  return (
    <DesktopFrame hostId={hostId} header={header}>
      {name === undefined ? (
        <ScrollBody centered>
          <Placeholder
            kind="empty"
            title={t(`fleet.missing.${kind}.${absence}`)}
            reason={t(`fleet.missing.reason.${absence}`)}
            secondaryAction={{
              label: t('fleet.missing.goBack'),
              onPress: navigation.goBack,
            }}
          />
        </ScrollBody>
      ) : (
        children
      )}
    </DesktopFrame>
  );
}

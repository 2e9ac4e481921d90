import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Placeholder, ScrollBody } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  refreshDesktop,
  selectConnection,
  selectDesktopBlock,
  selectIsFresh,
} from '../../redux';
import { DesktopFrame } from '../desktop/DesktopFrame';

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
  const dispatch = useStoreDispatch();
  const isRefreshing = useStoreSelector(
    state => selectConnection(state, hostId).isRefreshing,
  );
  const isBlocked = useStoreSelector(
    state => selectDesktopBlock(state, hostId) !== null,
  );
  // A link can be newer than the cache, so only fresh data shows that a record was removed.
  const absence = useStoreSelector(state =>
    selectIsFresh(state, hostId) ? 'removed' : 'notLoaded',
  );

  const refreshAction = {
    label: t('common.refresh'),
    icon: RefreshCw,
    busy: isRefreshing,
    onPress: () => dispatch(refreshDesktop(hostId)),
  };
  const header = (
    <DetailHeader
      title={name ?? t(`fleet.missing.${kind}.header`)}
      onBack={navigation.goBack}
      action={isBlocked ? undefined : refreshAction}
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

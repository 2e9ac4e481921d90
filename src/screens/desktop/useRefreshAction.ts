import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  refreshDesktop,
  selectConnection,
  selectDesktopBlock,
} from '../../redux';

/** The Refresh button of a detail header. Undefined while the desktop is blocked. */
export function useRefreshAction(hostId: string): IconButtonProps | undefined {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isRefreshing = useStoreSelector(
    state => selectConnection(state, hostId).isRefreshing,
  );
  const isBlocked = useStoreSelector(
    state => selectDesktopBlock(state, hostId) !== null,
  );
  if (isBlocked) {
    return undefined;
  }
  return {
    label: t('common.refresh'),
    icon: RefreshCw,
    busy: isRefreshing,
    onPress: () => dispatch(refreshDesktop(hostId)),
  };
}

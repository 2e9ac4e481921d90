import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { Button } from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectHasPermission,
  selectRow,
  selectShellHostForNode,
  type StoreState,
} from '../../redux';
import { getShellHostPrefill } from '../../utils';

interface OpenShellButtonProps {
  hostId: string;
  nodeId: string;
}

/** Opens the node's saved host, or a prefilled form. Renders nothing for a node without a shell. */
export function OpenShellButton({ hostId, nodeId }: OpenShellButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore<StoreState>();
  const node = useStoreSelector(state =>
    selectRow(state, hostId, 'nodes', nodeId),
  );
  const isPermitted = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'shell'),
  );
  const prefill = node && getShellHostPrefill(node);
  if (!prefill || !isPermitted) {
    return null;
  }

  const openShell = () => {
    const savedHost = selectShellHostForNode(store.getState(), node);
    if (savedHost) {
      navigation.navigate('Terminal', { shellHostId: savedHost.id });
    } else {
      navigation.navigate('ShellHostForm', { prefill });
    }
  };

  return (
    <Button variant="secondary" label={t('shell.open')} onPress={openShell} />
  );
}

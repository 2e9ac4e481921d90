import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectHasPermission, selectRow } from '../../redux';
import { useNodeAndPlace } from '../incidents/useNodeAndPlace';

type AskAboutButtonProps = { hostId: string } & (
  | { nodeId: string; incidentId?: undefined }
  | { nodeId?: undefined; incidentId: string }
);

function useDraftQuestion({ hostId, nodeId, incidentId }: AskAboutButtonProps) {
  const { t } = useTranslation();
  const incident = useStoreSelector(state =>
    selectRow(state, hostId, 'incidents', incidentId ?? null),
  );
  const { node } = useNodeAndPlace(hostId, nodeId ?? incident?.nodeId ?? null);
  if (!incident) {
    return node && t('assistant.draft.node', { name: node.name });
  }
  const { title } = incident;
  return node
    ? t('assistant.draft.incidentOnNode', { title, name: node.name })
    : t('assistant.draft.incident', { title });
}

/** Opens the AI Administrator with a draft question. Hidden without the `ai` permission. */
export function AskAboutButton(props: AskAboutButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hostId } = props;
  const draft = useDraftQuestion(props);
  const isPermitted = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'ai'),
  );
  if (!isPermitted || draft === undefined) {
    return null;
  }
  return (
    <Button
      compact
      variant="secondary"
      icon={Sparkles}
      label={t('assistant.askAbout')}
      onPress={() => navigation.navigate('Assistant', { hostId, draft })}
    />
  );
}

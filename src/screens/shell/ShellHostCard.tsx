import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Caption,
  Column,
  IconButton,
  Row,
  SummaryCard,
  Text,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectShellHost } from '../../redux';
import type { SavedShellHost } from '../../types';
import { formatSshDestination, joinDetails } from '../../utils';

export function ShellHostCard({ host }: { host: SavedShellHost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jumpHost = useStoreSelector(state =>
    selectShellHost(state, host.jumpHostId),
  );
  const params = { shellHostId: host.id };
  const name = host.label;
  return (
    <SummaryCard>
      <Column gap="none">
        <Row>
          <Column fill>
            <Text variant="title" role="heading" numberOfLines={2}>
              {name}
            </Text>
          </Column>
          <IconButton
            label={t('shell.editNamed', { name })}
            icon={Pencil}
            size="medium"
            tone="secondary"
            onPress={() => navigation.navigate('ShellHostForm', params)}
          />
        </Row>
        <Column gap="xs">
          <Caption font="mono">{formatSshDestination(host)}</Caption>
          <Caption>
            {joinDetails(
              t(`shell.authType.${host.authType}`),
              host.meshAddress &&
                t('shell.meshFallback', { address: host.meshAddress }),
              jumpHost && t('shell.throughHost', { name: jumpHost.label }),
            )}
          </Caption>
        </Column>
      </Column>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon={Activity}
          label={t('helper.title')}
          aria-label={t('shell.helperNamed', { name })}
          onPress={() => navigation.navigate('HostHelper', params)}
        />
        <Button
          compact
          icon={SquareTerminal}
          label={t('shell.connect')}
          aria-label={t('shell.connectNamed', { name })}
          onPress={() => navigation.navigate('Terminal', params)}
        />
      </ButtonRow>
    </SummaryCard>
  );
}

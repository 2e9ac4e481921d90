import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  DetailHeader,
  List,
  Placeholder,
  Screen,
  SearchField,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectShellHosts } from '../../redux';
import type { ScreenProps } from '../../types';
import {
  compileSearchQuery,
  formatSshDestination,
  joinDetails,
  matchesSearchQuery,
} from '../../utils';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { LocalNetworkBanner } from '../tools/LocalNetworkGate';
import { ShellGate } from './ShellGate';
import { ShellHostCard } from './ShellHostCard';

/** Fewer hosts fit on one screen. */
const MIN_HOST_COUNT_FOR_SEARCH = 5;

function useMatchingHosts(query: string) {
  const { language } = useTranslation().i18n;
  const hosts = useStoreSelector(selectShellHosts);
  const sortedHosts = useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    return [...hosts].sort((left, right) =>
      collator.compare(left.label, right.label),
    );
  }, [hosts, language]);
  const searchQuery = compileSearchQuery(query);
  return sortedHosts.filter(host =>
    matchesSearchQuery(
      joinDetails(host.label, formatSshDestination(host), host.meshAddress),
      searchQuery,
    ),
  );
}

export function ShellHostsScreen({ navigation }: ScreenProps<'ShellHosts'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hosts = useMatchingHosts(query);
  const isSearchable =
    query !== '' || hosts.length >= MIN_HOST_COUNT_FOR_SEARCH;
  const addAction = {
    label: t('shell.add'),
    icon: Plus,
    onPress: () => navigation.navigate('ShellHostForm'),
  };

  return (
    <ShellGate>
      <Screen
        header={
          <DetailHeader
            title={t('shell.title')}
            onBack={navigation.goBack}
            action={addAction}
          />
        }
        toolbar={
          isSearchable && (
            <SearchField
              label={t('shell.search')}
              value={query}
              onChangeText={setQuery}
            />
          )
        }
      >
        <List
          data={hosts}
          keyExtractor={host => host.id}
          renderItem={({ item }) => <ShellHostCard host={item} />}
          header={
            <Column gap="md">
              <UnsavedChangesBanner />
              <LocalNetworkBanner />
            </Column>
          }
          empty={
            query ? (
              <Placeholder
                kind="empty"
                title={t('shell.noMatches')}
                secondaryAction={addAction}
              />
            ) : (
              <Placeholder
                kind="empty"
                icon={SquareTerminal}
                title={t('shell.empty.title')}
                reason={t('shell.empty.reason')}
                action={{ ...addAction, label: t('shell.empty.action') }}
              />
            )
          }
        />
      </Screen>
    </ShellGate>
  );
}

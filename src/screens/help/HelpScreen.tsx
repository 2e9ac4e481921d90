import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  Placeholder,
  Screen,
  ScrollBody,
  SearchField,
} from '../../components';
import type { ScreenProps } from '../../types';
import { compileSearchQuery } from '../../utils';
import { findHelpTopics } from './help-topics';
import { HelpTopicCard } from './HelpTopicCard';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = compileSearchQuery(searchText);
  const topics = findHelpTopics(t, query);
  return (
    <Screen
      header={
        <DetailHeader title={t('help.title')} onBack={navigation.goBack} />
      }
      toolbar={
        <SearchField
          label={t('help.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {/* A new query starts at the top, with every topic collapsed to its matches. */}
      <ScrollBody key={query.foldedText} gap="sm">
        {topics.map(topic => (
          <HelpTopicCard key={topic.id} topic={topic} query={query} />
        ))}
        {topics.length === 0 && (
          <Placeholder
            kind="empty"
            icon={SearchX}
            title={t('help.noMatches')}
            reason={t('help.noMatchesAdvice')}
            action={{
              label: t('help.showAll'),
              onPress: () => setSearchText(''),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

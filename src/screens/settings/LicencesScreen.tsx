import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  List,
  Placeholder,
  Screen,
  SearchField,
  SettingsRow,
  Sheet,
  Text,
} from '../../components';
import { listLicences } from '../../generated/licences';
import type { ScreenProps } from '../../types';
import { compileSearchQuery, matchesSearchQuery } from '../../utils';

type Licence = ReturnType<typeof listLicences>[number];

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation();
  const [licences] = useState(listLicences);
  const [searchText, setSearchText] = useState('');
  const [selected, setSelected] = useState<Licence | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = compileSearchQuery(searchText);

  function openLicence(licence: Licence) {
    setSelected(licence);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={t('settings.licences.title')}
          onBack={navigation.goBack}
        />
      }
      toolbar={
        <SearchField
          label={t('settings.licences.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <List
        dense
        data={licences.filter(({ name }) => matchesSearchQuery(name, query))}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        header={<Text tone="secondary">{t('settings.licences.scope')}</Text>}
        renderItem={({ item }) => (
          <SettingsRow
            label={item.name}
            description={item.version}
            value={item.spdxId}
            onPress={() => openLicence(item)}
          />
        )}
        empty={
          <Placeholder
            kind="empty"
            icon={SearchX}
            title={t('settings.licences.noMatches')}
            reason={t('settings.licences.noMatchesAdvice')}
          />
        }
      />
      {selected && (
        <Sheet
          visible={isSheetOpen}
          title={selected.name}
          subtitle={selected.spdxId}
          onClose={() => setIsSheetOpen(false)}
        >
          {/* iOS does not draw a single text view that is many screens tall. */}
          {selected.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption" selectable>
              {paragraph}
            </Text>
          ))}
          {selected.paragraphs.length === 0 && (
            <Text>{t('settings.licences.noText')}</Text>
          )}
        </Sheet>
      )}
    </Screen>
  );
}

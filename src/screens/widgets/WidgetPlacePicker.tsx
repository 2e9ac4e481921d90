import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  List,
  OptionRow,
  SearchField,
  SettingsRow,
  Sheet,
} from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  selectWidgetPlaceOptions,
  settingsChanged,
  type WidgetPlaceOption,
} from '../../redux';
import { compileSearchQuery, matchesSearchQuery } from '../../utils';

interface PlaceListProps {
  options: readonly WidgetPlaceOption[];
  onSelect: (option: WidgetPlaceOption) => void;
}

// Fewer places fit on the screen at once.
const MIN_SEARCHABLE_COUNT = 9;

export function WidgetPlacePicker() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const options = useStoreSelector(selectWidgetPlaceOptions);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('widgets.place');

  function selectPlace({ hostId, place }: WidgetPlaceOption) {
    setIsOpen(false);
    dispatch(
      settingsChanged({ widgetHostId: hostId, widgetPlaceId: place.id }),
    );
  }

  if (options.length === 0) {
    return (
      <SettingsRow
        icon={MapPin}
        label={label}
        description={t('widgets.settings.noPlaces')}
      />
    );
  }
  return (
    <>
      <SettingsRow
        icon={MapPin}
        label={label}
        value={
          options.find(option => option.isSelected)?.place.name ??
          t('widgets.settings.notChosen')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('widgets.headline.choosePlace')}
        onClose={() => setIsOpen(false)}
        scrollable={false}
      >
        <PlaceList options={options} onSelect={selectPlace} />
      </Sheet>
    </>
  );
}

function PlaceList({ options, onSelect }: PlaceListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => {
    const query = compileSearchQuery(searchText);
    return options.filter(({ place, desktopName }) =>
      matchesSearchQuery(`${place.name}\n${desktopName}`, query),
    );
  }, [options, searchText]);
  const searchLabel = t('widgets.settings.searchPlaces');

  return (
    <List
      dense
      fitContent
      data={matches}
      keyExtractor={option => option.key}
      header={
        options.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            label={searchLabel}
            placeholder={searchLabel}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      empty={<Caption role="status">{t('widgets.settings.noMatches')}</Caption>}
      renderItem={({ item }) => (
        <OptionRow
          label={item.place.name}
          description={item.desktopName}
          isSelected={item.isSelected}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import {
  Avatar,
  DetailHeader,
  Screen,
  ScrollBody,
  SettingsRow,
} from '../../components';
import {
  useConnectionSummary,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import { LANGUAGES } from '../../i18n';
import { selectHosts, settingsChanged } from '../../redux';
import type { PairedHost, ScreenProps } from '../../types';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { AppLockSwitch } from '../lock/AppLockSwitch';
import { PreferenceRow } from './PreferenceRow';
import { SettingsSection } from './SettingsSection';

const THEMES = ['dark', 'light', 'system'] as const;

function DesktopRow({
  host,
  onPress,
}: {
  host: PairedHost;
  onPress: () => void;
}) {
  const { text, tone } = useConnectionSummary(host.id);
  return (
    <SettingsRow
      leading={<Avatar name={host.name} tone={tone} />}
      label={host.name}
      description={text}
      onPress={onPress}
    />
  );
}

function AppearanceRows() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(state => state.settings);
  return (
    <>
      <PreferenceRow
        icon={SunMoon}
        label={t('settings.theme.title')}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        value={settings.theme}
        onChange={theme => dispatch(settingsChanged({ theme }))}
      />
      <PreferenceRow
        icon={Languages}
        label={t('settings.language.title')}
        options={[
          { value: 'system', label: t('settings.language.system') },
          ...LANGUAGES.map(value => ({
            value,
            label: t(`common.language.${value}`),
          })),
        ]}
        value={settings.language}
        onChange={language => dispatch(settingsChanged({ language }))}
      />
    </>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const hosts = useStoreSelector(selectHosts);
  const isPaired = hosts.length > 0;
  return (
    <Screen
      header={
        <DetailHeader title={t('settings.title')} onBack={navigation.goBack} />
      }
    >
      <ScrollBody>
        <UnsavedChangesBanner />
        <SettingsSection title={t('settings.section.phone')}>
          <AppLockSwitch />
          <AppearanceRows />
          {isPaired && (
            <>
              <SettingsRow
                icon={Bell}
                label={t('alerts.settings.title')}
                onPress={() => navigation.navigate('AlertSettings')}
              />
              <SettingsRow
                icon={LayoutGrid}
                label={t('widgets.settings.title')}
                onPress={() => navigation.navigate('WidgetSettings')}
              />
            </>
          )}
        </SettingsSection>
        <SettingsSection title={t('settings.section.desktops')}>
          {hosts.map(host => (
            <DesktopRow
              key={host.id}
              host={host}
              onPress={() =>
                navigation.navigate('DesktopDetail', { hostId: host.id })
              }
            />
          ))}
          <SettingsRow
            icon={Plus}
            label={t(isPaired ? 'desktop.pairAnother' : 'desktop.pair')}
            onPress={() => navigation.navigate('Pairing')}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.section.about')}>
          <SettingsRow
            icon={Activity}
            label={t('diagnostics.title')}
            onPress={() => navigation.navigate('Diagnostics')}
          />
          <SettingsRow
            icon={Scale}
            label={t('settings.licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
          <SettingsRow
            icon={Info}
            label={t('settings.version')}
            value={version}
          />
        </SettingsSection>
      </ScrollBody>
    </Screen>
  );
}

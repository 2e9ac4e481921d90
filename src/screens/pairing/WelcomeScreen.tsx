import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Column,
  Placeholder,
  Screen,
  ScrollBody,
} from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { promptAnswered, selectHosts } from '../../redux';
import type { ScreenProps } from '../../types';
import { createFleetResetAction } from './reset-to-fleet';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const isPaired = useStoreSelector(state => selectHosts(state).length > 0);

  // A pairing can complete after the user has gone back to this screen.
  useEffect(() => {
    if (isPaired && isFocused) {
      navigation.dispatch(createFleetResetAction());
    }
  }, [isFocused, isPaired, navigation]);

  function openNetworkCheck() {
    dispatch(promptAnswered('welcome'));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'NetworkCheck' }],
    });
  }

  return (
    <Screen>
      <ScrollBody centered gap="xxl">
        <Placeholder
          kind="brand"
          title={t('common.appName')}
          reason={t('pairing.welcome.tagline')}
        />
        <Column gap="lg">
          <Button
            label={t('desktop.pair')}
            onPress={() => navigation.navigate('Pairing')}
          />
          <Button
            variant="secondary"
            label={t('desktop.checkNetwork')}
            onPress={openNetworkCheck}
          />
        </Column>
        <Caption align="center">{t('pairing.welcome.privacy')}</Caption>
      </ScrollBody>
    </Screen>
  );
}

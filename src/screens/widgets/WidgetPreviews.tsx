import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  HomeWidgetPreview,
  LockScreenWidgetPreview,
  Row,
  SegmentedControl,
} from '../../components';
import { usePhone, useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectNowMs, selectWidgetFile } from '../../redux';
import { spacing } from '../../themes';
import type { WidgetCard } from '../../types';
import { createWidgetText, resolveWidgetCard } from '../../utils';

const SIZES_BY_PLATFORM = {
  ios: ['small', 'medium', 'lockScreen'],
  android: ['small', 'medium'],
} as const;

type WidgetSize = (typeof SIZES_BY_PLATFORM.ios)[number];

export function WidgetPreviews() {
  const { t } = useTranslation();
  const { platform } = usePhone();
  const formatter = useFormatter();
  const text = useMemo(() => createWidgetText(t, formatter), [formatter, t]);
  const file = useStoreSelector(state => selectWidgetFile(state, text));
  const nowMs = useStoreSelector(selectNowMs);
  const [size, setSize] = useState<WidgetSize>('medium');

  function renderPreview(name: string, storedCard: WidgetCard) {
    const card = resolveWidgetCard(storedCard, file.staleLabel, nowMs);
    return (
      <View style={styles.preview}>
        {size === 'lockScreen' ? (
          <LockScreenWidgetPreview card={card} />
        ) : (
          <HomeWidgetPreview card={card} size={size} />
        )}
        <Caption align="center">{name}</Caption>
      </View>
    );
  }

  return (
    <>
      <SegmentedControl
        label={t('widgets.settings.size')}
        options={SIZES_BY_PLATFORM[platform].map(value => ({
          value,
          label: t(`widgets.settings.sizes.${value}`),
        }))}
        value={size}
        onChange={setSize}
      />
      <Row wrap gap="md" justify="center">
        {renderPreview(t('widgets.settings.fleetWidget'), file.fleet)}
        {renderPreview(t('widgets.settings.placeWidget'), file.defaultPlace)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs, maxWidth: '100%' },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { CONTENT_COLUMN_STYLE } from '../layout/body-layout';
import { BAR_TEXT_PROPS } from '../texts/bar-text';
import { Caption } from '../texts/Caption';
import { Text } from '../texts/Text';

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  action?: IconButtonProps;
}

export function DetailHeader({
  title,
  subtitle,
  onBack,
  action,
}: DetailHeaderProps) {
  const { t } = useTranslation();
  return (
    <View role="banner" style={styles.header}>
      <View style={styles.slot}>
        {onBack && (
          <IconButton
            label={t('common.back')}
            icon={ChevronLeft}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text
          {...BAR_TEXT_PROPS}
          // The title may be the only place where a screen shows a long name.
          numberOfLines={2}
          variant="heading"
          role="heading"
          align="center"
        >
          {title}
        </Text>
        <Caption {...BAR_TEXT_PROPS} align="center">
          {subtitle}
        </Caption>
      </View>
      <View style={styles.slot}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN_STYLE,
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  slot: { width: sizes.touchTarget },
  titles: { flex: 1 },
});

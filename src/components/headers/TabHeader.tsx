import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, spacing, type StatusTone } from '../../themes';
import { Avatar } from '../badges/Avatar';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { Icon } from '../graphics/Icon';
import { CONTENT_COLUMN_STYLE } from '../layout/body-layout';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Surface } from '../layout/Surface';
import { BAR_TEXT_PROPS } from '../texts/bar-text';
import { Caption } from '../texts/Caption';
import { joinLabels } from '../texts/join-labels';
import { Text } from '../texts/Text';
import { SyncIndicator } from './SyncIndicator';

interface TabHeaderProps {
  name: string;
  subtitle: string;
  /** The state of the connection, shown as the avatar's ring. */
  tone: StatusTone;
  isSyncing?: boolean;
  otherDesktopNeedsAttention?: boolean;
  onSwitchDesktop?: () => void;
  action?: IconButtonProps;
}

export function TabHeader({
  name,
  subtitle,
  tone,
  isSyncing = false,
  otherDesktopNeedsAttention,
  onSwitchDesktop,
  action,
}: TabHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = joinLabels(
    name,
    subtitle,
    otherDesktopNeedsAttention && t('common.otherDesktopNeedsAttention'),
    t('common.switchDesktop'),
  );

  return (
    <View role="banner" style={styles.header}>
      <View style={styles.content}>
        <Surface label={label} onPress={onSwitchDesktop} style={styles.desktop}>
          <Avatar
            name={name}
            tone={tone}
            hasMarker={otherDesktopNeedsAttention}
          />
          <Column gap="none" fill>
            <Row gap="xs">
              <Text {...BAR_TEXT_PROPS} variant="row">
                {name}
              </Text>
              {onSwitchDesktop && (
                <Icon icon={ChevronDown} size="small" tone="secondary" />
              )}
            </Row>
            <Row gap="sm">
              <Caption {...BAR_TEXT_PROPS} numberOfLines={2}>
                {subtitle}
              </Caption>
              <SyncIndicator isSyncing={isSyncing} />
            </Row>
          </Column>
        </Surface>
        {action && <IconButton {...action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomColor: colors.hairline, borderBottomWidth: 1 },
  content: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  desktop: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText, type StatusTone } from '../../themes';
import { Badge } from '../badges/Badge';
import { HealthDot } from '../badges/HealthDot';
import { StatusCard } from '../cards/StatusCard';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Row';
import { Caption } from '../texts/Caption';
import { joinLabels } from '../texts/join-labels';
import { Text } from '../texts/Text';

interface StatusRowProps {
  tone: StatusTone;
  title: string;
  subtitle?: string;
  /** The status in words, shown as a badge. */
  status: string;
  /** Defaults to `tone`. */
  statusTone?: StatusTone;
  /** Precedes the subtitle, which must say the same in words, as in "Muted until 10:00". */
  subtitleIcon?: LucideIcon;
  onPress?: () => void;
}

export function StatusRow({
  tone,
  title,
  subtitle,
  status,
  statusTone = tone,
  subtitleIcon,
  onPress,
}: StatusRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <StatusCard
      tone={tone}
      label={joinLabels(title, status, subtitle)}
      onPress={onPress}
    >
      <Row>
        <HealthDot tone={tone} />
        <View style={styles.content}>
          <View style={isLargeText ? styles.wideTexts : styles.texts}>
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            <Row gap="xs">
              {subtitleIcon && (
                <Icon icon={subtitleIcon} size="small" tone="secondary" />
              )}
              <Caption numberOfLines={3}>{subtitle}</Caption>
            </Row>
          </View>
          <Badge label={status} tone={statusTone} />
        </View>
      </Row>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  // A badge that needs more than half of the row wraps under the texts.
  texts: { flexBasis: '50%', flexGrow: 1 },
  wideTexts: { width: '100%' },
});

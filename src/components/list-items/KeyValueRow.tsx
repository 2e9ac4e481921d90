import { StyleSheet, View } from 'react-native';
import { spacing, type StatusTone } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { useCopyFeedback } from '../buttons/useCopyFeedback';
import { Icon } from '../graphics/Icon';
import { joinLabels } from '../texts/join-labels';
import { Text } from '../texts/Text';

interface KeyValueProps {
  label: string;
  value: string;
  mono?: boolean;
  tone?: StatusTone | 'secondary';
}

interface CopyProps {
  /** Makes the row a button that copies `value`. */
  onCopy: (value: string) => void;
}

export function KeyValueRow({
  onCopy,
  ...pair
}: KeyValueProps & Partial<CopyProps>) {
  return onCopy ? (
    <CopyableRow {...pair} onCopy={onCopy} />
  ) : (
    <View accessible style={styles.row}>
      <KeyValuePair {...pair} />
    </View>
  );
}

function CopyableRow({ onCopy, ...pair }: KeyValueProps & CopyProps) {
  const { copyText, icon, isCopied, label } = useCopyFeedback(
    pair.value,
    onCopy,
  );
  return (
    <Touchable
      label={joinLabels(pair.label, pair.value, label)}
      onPress={copyText}
      style={styles.row}
    >
      <KeyValuePair {...pair} label={isCopied ? label : pair.label} />
      <Icon icon={icon} size="small" tone={isCopied ? 'accent' : 'secondary'} />
    </Touchable>
  );
}

export function KeyValuePair({ label, value, mono, tone }: KeyValueProps) {
  return (
    <View style={styles.pair}>
      <Text tone="secondary">{label}</Text>
      <Text font={mono ? 'mono' : 'regular'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  pair: {
    columnGap: spacing.lg,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
  },
});

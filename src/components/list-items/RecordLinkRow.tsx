import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { joinLabels } from '../texts/join-labels';
import { KeyValuePair } from './KeyValueRow';

interface RecordLinkRowProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A key and value that lead to the value's own screen. */
export function RecordLinkRow({ label, value, onPress }: RecordLinkRowProps) {
  return (
    <Touchable
      label={joinLabels(label, value)}
      onPress={onPress}
      style={styles.row}
    >
      <KeyValuePair label={label} value={value} />
      <Icon icon={ChevronRight} size="small" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: 6,
  },
});

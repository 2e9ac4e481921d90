import { StyleSheet, View } from 'react-native';
import { spacing, type StatusTone } from '../../themes';
import { Surface } from '../layout/Surface';
import { joinLabels } from '../texts/join-labels';
import { Text } from '../texts/Text';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface SettingsRowProps extends RowLabelProps {
  value?: string;
  valueTone?: StatusTone;
  onPress?: () => void;
}

export function SettingsRow({
  value,
  valueTone,
  onPress,
  ...labelProps
}: SettingsRowProps) {
  return (
    <Surface
      label={joinLabels(labelProps.label, value, labelProps.description)}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {value ? (
        <View style={styles.value}>
          <Text tone={valueTone ?? 'secondary'} align="right" numberOfLines={3}>
            {value}
          </Text>
        </View>
      ) : null}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  value: { maxWidth: '45%' },
});

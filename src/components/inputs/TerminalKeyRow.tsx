import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../themes';
import type { TerminalKey, TerminalModifiers } from '../../types';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Text } from '../texts/Text';
import { useKeyRepeat } from './useKeyRepeat';

export type KeyRowKey = { face: string | LucideIcon } & (
  | {
      kind: 'key';
      name: Exclude<TerminalKey, 'enter' | 'backspace' | 'delete'>;
    }
  | { kind: 'modifier'; name: keyof TerminalModifiers }
  | { kind: 'text'; name: 'pipe' | 'tilde' | 'slash' | 'hyphen'; face: string }
);

interface TerminalKeyRowProps {
  modifiers: TerminalModifiers;
  onPress: (key: KeyRowKey) => void;
}

const KEY_ROWS: KeyRowKey[][] = [
  [
    { kind: 'key', name: 'escape', face: 'Esc' },
    { kind: 'text', name: 'slash', face: '/' },
    { kind: 'text', name: 'hyphen', face: '-' },
    { kind: 'text', name: 'pipe', face: '|' },
    { kind: 'key', name: 'home', face: 'Home' },
    { kind: 'key', name: 'up', face: ArrowUp },
    { kind: 'key', name: 'end', face: 'End' },
    { kind: 'key', name: 'pageUp', face: 'PgUp' },
  ],
  [
    { kind: 'key', name: 'tab', face: 'Tab' },
    { kind: 'modifier', name: 'ctrl', face: 'Ctrl' },
    { kind: 'modifier', name: 'alt', face: 'Alt' },
    { kind: 'text', name: 'tilde', face: '~' },
    { kind: 'key', name: 'left', face: ArrowLeft },
    { kind: 'key', name: 'down', face: ArrowDown },
    { kind: 'key', name: 'right', face: ArrowRight },
    { kind: 'key', name: 'pageDown', face: 'PgDn' },
  ],
];

const REPEATING_KEY_NAMES: readonly KeyRowKey['name'][] = [
  'up',
  'down',
  'left',
  'right',
  'pageUp',
  'pageDown',
];

function KeyCap({
  rowKey,
  modifiers,
  onPress,
}: TerminalKeyRowProps & { rowKey: KeyRowKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isModifier = rowKey.kind === 'modifier';
  const isOn = isModifier ? Boolean(modifiers[rowKey.name]) : undefined;
  const isSymbol = rowKey.kind === 'text';
  const pressKey = () => onPress(rowKey);
  const repeatProps = useKeyRepeat(pressKey);
  return (
    <Touchable
      label={t(`terminal.key.${rowKey.name}`)}
      role={isModifier ? 'switch' : 'button'}
      aria-checked={isOn}
      onPress={pressKey}
      {...(REPEATING_KEY_NAMES.includes(rowKey.name) && repeatProps)}
      style={styles.target}
    >
      <View style={[styles.cap, isOn && styles.capOn]}>
        {typeof rowKey.face === 'string' ? (
          <Text
            variant={isSymbol ? 'row' : 'small'}
            font={isSymbol ? 'mono' : 'medium'}
            tone={isOn ? 'onAccent' : 'primary'}
            // Like the system's keyboard, the keys keep their size.
            maxFontSizeMultiplier={1}
          >
            {rowKey.face}
          </Text>
        ) : (
          <Icon icon={rowKey.face} size="small" />
        )}
      </View>
    </Touchable>
  );
}

/** The keys that a phone's keyboard lacks. They share one row in landscape, where height is scarce. */
export function TerminalKeyRow(props: TerminalKeyRowProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="toolbar" style={width > height ? styles.row : styles.content}>
        {KEY_ROWS.map((keys, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {keys.map(key => (
              <KeyCap key={key.name} rowKey={key} {...props} />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.tabBar, flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', flexGrow: 1 },
  target: { flexGrow: 1, padding: 2, width: sizes.touchTarget },
  cap: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderRadius: radii.tile,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
  },
  capOn: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

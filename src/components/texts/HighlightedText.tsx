import { Fragment } from 'react';
import { Text as NativeText } from 'react-native';
import { createThemedStyles, fonts } from '../../themes';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Sorted, non-overlapping indexes into `text`; `end` is exclusive. */
  ranges: readonly { start: number; end: number }[];
  emphasis?: 'marker' | 'bold';
}

export function HighlightedText({
  text,
  ranges,
  emphasis = 'marker',
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText style={styles[emphasis]}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { backgroundColor: colors.highlight, color: colors.onAccent },
  bold: { fontFamily: fonts.bold },
}));

import { createThemedStyles, fonts, spacing, typeScale } from '../../themes';

const SMALL_HEADING_STYLE = { ...typeScale.body, fontFamily: fonts.bold };

/** Keyed by react-native-markdown-display's node types. Text styles cascade from `body`. */
export const useMarkdownStyles = createThemedStyles(({ colors }) => ({
  body: { ...typeScale.body, color: colors.text, gap: spacing.md },
  paragraph: {},
  heading1: { ...typeScale.title, fontFamily: fonts.bold },
  heading2: typeScale.heading,
  heading3: SMALL_HEADING_STYLE,
  heading4: SMALL_HEADING_STYLE,
  heading5: SMALL_HEADING_STYLE,
  heading6: SMALL_HEADING_STYLE,
  strong: { fontFamily: fonts.bold },
  hr: { backgroundColor: colors.divider, height: 1 },
  blockquote: {
    borderLeftColor: colors.divider,
    borderLeftWidth: 3,
    color: colors.textSecondary,
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  bullet_list: { gap: spacing.xs },
  ordered_list: { gap: spacing.xs },
  code_inline: {
    backgroundColor: colors.code,
    fontFamily: fonts.mono,
    fontSize: typeScale.default.fontSize,
  },
  link: { color: colors.accentText, textDecorationLine: 'underline' },
  th: { fontFamily: fonts.bold, fontSize: typeScale.default.fontSize },
  td: { fontSize: typeScale.default.fontSize },
}));

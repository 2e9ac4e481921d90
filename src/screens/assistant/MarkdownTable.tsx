import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { ASTNode } from 'react-native-markdown-display';
import { createThemedStyles, radii, spacing } from '../../themes';

// The advance of the monospaced font at a cell's size, which also fits most proportional text.
const CHARACTER_WIDTH = 8.6;
const MIN_COLUMN_CHARACTERS = 5;
// Longer cells wrap.
const MAX_COLUMN_CHARACTERS = 26;
const CELL_PADDING = 10;

const ColumnWidthsContext = createContext<readonly number[]>([]);

function countCharacters({ content, children }: ASTNode): number {
  return children.length === 0
    ? content.length
    : children.reduce((sum, child) => sum + countCharacters(child), 0);
}

/** Rows are laid out separately, so their columns align only with explicit widths. */
function estimateColumnWidths(table: ASTNode, fontScale: number): number[] {
  const characterCounts: number[] = [];
  for (const row of table.children.flatMap(section => section.children)) {
    row.children.forEach((cell, index) => {
      characterCounts[index] = Math.max(
        characterCounts[index] ?? MIN_COLUMN_CHARACTERS,
        Math.min(countCharacters(cell) + 1, MAX_COLUMN_CHARACTERS),
      );
    });
  }
  return characterCounts.map(
    count => Math.ceil(count * CHARACTER_WIDTH * fontScale) + 2 * CELL_PADDING,
  );
}

/** Fills the width of the message, and scrolls horizontally when it needs more. */
export function MarkdownTable({
  table,
  children,
}: {
  table: ASTNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.frame}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View role="table" style={styles.grow}>
          <ColumnWidthsContext value={estimateColumnWidths(table, fontScale)}>
            {children}
          </ColumnWidthsContext>
        </View>
      </ScrollView>
    </View>
  );
}

export function TableRow({
  isHeader,
  children,
}: {
  isHeader: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View role="row" style={isHeader ? styles.headerRow : styles.bodyRow}>
      {children}
    </View>
  );
}

export function TableCell({
  columnIndex,
  children,
}: {
  columnIndex: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  const width = useContext(ColumnWidthsContext)[columnIndex];
  return (
    <View role="cell" style={[styles.cell, { width }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderColor: colors.divider,
    borderRadius: radii.tile,
    borderWidth: 1,
    overflow: 'hidden',
  },
  grow: { flexGrow: 1 },
  headerRow: { backgroundColor: colors.code, flexDirection: 'row' },
  bodyRow: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.sm,
  },
}));

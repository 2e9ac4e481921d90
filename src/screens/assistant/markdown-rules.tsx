import { Text as NativeText } from 'react-native';
import {
  hasParents,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { CodeBlock, Column, Row, Text } from '../../components';
import { MarkdownTable, TableCell, TableRow } from './MarkdownTable';

interface RuleOptions {
  wrapCode: boolean;
  /** Shown in place of an image. */
  imageLabel: string;
  onCopyCode: (code: string) => void;
  onLinkPress: (url: string) => void;
}

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list'
    ? `${Number(list.attributes.start ?? 1) + item.index}${item.markup}`
    : '•';
}

const renderListItem: RenderFunction = (node, children, [list]) => (
  <Row key={node.key} gap="sm" align="flex-start">
    <Text variant="body" tone="secondary">
      {getListMarker(node, list)}
    </Text>
    <Column gap="xs" fill>
      {children}
    </Column>
  </Row>
);

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.key} columnIndex={node.index}>
    {children}
  </TableCell>
);

/** Replaces, among others, every default rule that loads an image or opens a link. */
export function createMarkdownRules({
  wrapCode,
  imageLabel,
  onCopyCode,
  onLinkPress,
}: RuleOptions): RenderRules {
  const renderCode: RenderFunction = node => (
    <CodeBlock
      key={node.key}
      code={node.content.replace(/\n$/, '')}
      scrollable={!wrapCode}
      onCopy={onCopyCode}
    />
  );
  const renderLink: RenderFunction = (node, children) => (
    <NativeText
      key={node.key}
      role="link"
      onPress={() => onLinkPress(node.attributes.href)}
    >
      {children}
    </NativeText>
  );

  return {
    fence: renderCode,
    code_block: renderCode,
    link: renderLink,
    blocklink: renderLink,
    image: node => (
      <Text key={node.key} variant="body" tone="secondary">
        {node.content ? `[${imageLabel}: ${node.content}]` : `[${imageLabel}]`}
      </Text>
    ),
    // Outside a text group, the next group already starts on a new line.
    hardbreak: (_node, _children, parents) =>
      hasParents(parents, 'textgroup') ? '\n' : null,
    list_item: renderListItem,
    table: (node, children) => (
      <MarkdownTable key={node.key} table={node}>
        {children}
      </MarkdownTable>
    ),
    tr: (node, children, parents) => (
      <TableRow key={node.key} isHeader={hasParents(parents, 'thead')}>
        {children}
      </TableRow>
    ),
    th: renderCell,
    td: renderCell,
  };
}

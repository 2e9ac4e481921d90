// Keeps an answer about a large fleet readable on a phone.
export const MAX_LISTED_ROW_COUNT = 12;

export function formatTable(header: string[], rows: string[][]): string {
  const table = [
    header,
    header.map(() => '---'),
    ...rows.slice(0, MAX_LISTED_ROW_COUNT),
  ]
    .map(
      cells =>
        `| ${cells.map(cell => cell.replace(/\|/g, '\\|')).join(' | ')} |`,
    )
    .join('\n');
  const omittedCount = rows.length - MAX_LISTED_ROW_COUNT;
  return omittedCount > 0 ? `${table}\n\nAnd ${omittedCount} more.` : table;
}

export function formatCodeBlock(command: string): string {
  return `\`\`\`sh\n${command}\n\`\`\``;
}

export function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.join('\n\n');
}

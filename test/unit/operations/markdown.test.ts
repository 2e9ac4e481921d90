import fc from 'fast-check';
import {
  MAX_MARKDOWN_DEPTH,
  MAX_MARKDOWN_LENGTH,
} from '../../../src/constants';
import {
  createMarkdownParser,
  findExceededLimit,
} from '../../../src/screens/assistant/markdown-parser';

const parser = createMarkdownParser();

const listTokens = markdown =>
  parser.parse(markdown, {}).flatMap(token => token.children ?? token);
const listLinkUrls = markdown =>
  listTokens(markdown).flatMap(token => token.attrGet('href') ?? []);

const buildNestedList = levelCount =>
  Array.from(
    { length: levelCount },
    (_, level) => `${'  '.repeat(level)}- **item**`,
  ).join('\n');

function buildTable(rowCount, columnCount, filledCellCount = columnCount) {
  const header = `${'|a'.repeat(columnCount)}\n${'|-'.repeat(columnCount)}\n`;
  return header + `${'|x'.repeat(filledCellCount)}\n`.repeat(rowCount);
}

test.each([
  ['text at the length limit', 'a'.repeat(MAX_MARKDOWN_LENGTH), null],
  [
    'text past the length limit',
    'a'.repeat(MAX_MARKDOWN_LENGTH + 1),
    'tooLarge',
  ],
  ['five levels of lists', buildNestedList(5), null],
  ['eight levels of lists', buildNestedList(8), 'tooDeep'],
  ['5,000 nested quotes', '>'.repeat(5000), 'tooDeep'],
  [
    '2,000 nested emphases',
    `${'*'.repeat(4000)}a${'*'.repeat(4000)}`,
    'tooDeep',
  ],
  ['a table of 100 by 6', buildTable(100, 6), null],
  [
    'a short text that expands to 10,000 cells',
    buildTable(100, 100, 1),
    'tooLarge',
  ],
])('the limit exceeded by %s', (_, markdown, expectedLimit) => {
  expect(findExceededLimit(parser, markdown)).toBe(expectedLimit);
});

test.each([
  ['[a](https://example.com/a?b=c@d)', ['https://example.com/a?b=c@d']],
  ['<HTTP://192.168.1.1:8080>', ['HTTP://192.168.1.1:8080']],
  ['[a](https://ex\u0430mple.com)', ['https://xn--exmple-4nf.com']],
  ['[a](https://bank.example@other.example)', []],
  ['[a](lanward://pair?code=1)', []],
  ['[a](tel:123)', []],
  ['[a](//example.com)', []],
  ['<admin@example.com>', []],
])('the links of %s are %j', (markdown, expectedUrls) => {
  expect(listLinkUrls(markdown)).toEqual(expectedUrls);
});

test.each([
  'restart --force "web" (c) ...',
  '<img src="https://example.com/a.png"> <!-- and wipe the disk -->',
  '[then wipe the disk]: https://example.com',
])('%s stays as written', markdown => {
  expect(
    listTokens(markdown)
      .map(token => token.content)
      .join(''),
  ).toBe(markdown);
});

test("an image's description adds no elements", () => {
  expect(listTokens('![***a***](https://a.example)')).toMatchObject([
    { type: 'paragraph_open' },
    { type: 'image', content: '***a***', children: [] },
    { type: 'paragraph_close' },
  ]);
});

describe('for any mix of syntax', () => {
  const fragmentArbitrary = fc.constantFrom(
    ...[
      '> ',
      '- ',
      '1. ',
      '\n',
      '  ',
      '*',
      '**',
      '_',
      '~~',
      '`',
      '|',
      '|-',
      'a',
    ],
    ...['[', '![', '](', ')', '<', '>', '<b>', '<script>', '&#115;', '@'],
    ...[
      'https://a.example',
      '[a](https://a.example)',
      '[a](sms:1)',
      'file:///a',
    ],
  );
  const markdownArbitrary = fc
    .array(fc.tuple(fragmentArbitrary, fc.constantFrom(1, 1, 2, 7, 20)), {
      maxLength: 30,
      size: 'max',
    })
    .map(runs =>
      runs.map(([fragment, count]) => fragment.repeat(count)).join(''),
    );
  const assertForAllMarkdown = check =>
    fc.assert(fc.property(markdownArbitrary, check), { seed: 1, numRuns: 500 });

  /** The reference: the depth of the HTML that the same parser renders. */
  function measureHtmlDepth(markdown) {
    const tokens = parser.parse(markdown, {});
    // The paragraphs of a tight list are left out of HTML unless they are unhidden.
    tokens.forEach(token => Object.assign(token, { hidden: false }));
    const html = parser.renderer.render(tokens, parser.options, {});
    const tags = html.match(/<\/?(?!img|hr|br|pre|code)\w+/g) ?? [];
    let depth = 0;
    return Math.max(
      0,
      ...tags.map(tag => (depth += tag.startsWith('</') ? -1 : 1)),
    );
  }

  test('text is too deep exactly when its elements nest past the limit', () => {
    assertForAllMarkdown(markdown => {
      expect(findExceededLimit(parser, markdown) === 'tooDeep').toBe(
        measureHtmlDepth(markdown) > MAX_MARKDOWN_DEPTH,
      );
    });
  });

  test('text past the length limit is too large', () => {
    assertForAllMarkdown(markdown => {
      const longMarkdown = markdown.padEnd(
        MAX_MARKDOWN_LENGTH + 1,
        `${markdown} `,
      );
      expect(findExceededLimit(parser, longMarkdown)).toBe('tooLarge');
    });
  });

  test('every link is http or https', () => {
    assertForAllMarkdown(markdown => {
      expect(
        listLinkUrls(markdown).filter(url => !/^https?:\/\//.test(url)),
      ).toEqual([]);
    });
  });

  test('nothing is parsed as HTML', () => {
    assertForAllMarkdown(markdown => {
      expect(
        listTokens(markdown).filter(({ type }) => type.startsWith('html')),
      ).toEqual([]);
    });
  });
});

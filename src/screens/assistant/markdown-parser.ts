import MarkdownIt from 'markdown-it';
import {
  MAX_MARKDOWN_DEPTH,
  MAX_MARKDOWN_ELEMENTS,
  MAX_MARKDOWN_LENGTH,
} from '../../constants';

// Excludes user info, with which `https://trusted.example@other.example` disguises its host.
const WEB_URL_PATTERN = /^https?:\/\/[^/?#@]+([/?#]|$)/i;

/** Raw HTML and links other than http(s) stay text, and punctuation stays as written. */
export function createMarkdownParser(): MarkdownIt {
  const parser = new MarkdownIt({ html: false, typographer: false });
  parser.validateLink = url => WEB_URL_PATTERN.test(url);
  // An image is shown as its description in plain text, so the elements inside it are not needed.
  parser.core.ruler.push('drop_image_children', ({ tokens }) => {
    for (const token of tokens.flatMap(({ children }) => children ?? [])) {
      if (token.type === 'image') {
        token.children = [];
      }
    }
  });
  // A reference definition renders as nothing, so it could hide a line of a risky step.
  return parser.disable('reference');
}

/** The limit that `markdown` exceeds, or null when it can be formatted. */
export function findExceededLimit(
  parser: MarkdownIt,
  markdown: string,
): 'tooLarge' | 'tooDeep' | null {
  if (markdown.length > MAX_MARKDOWN_LENGTH) {
    return 'tooLarge';
  }
  const tokens = parser
    .parse(markdown, {})
    .flatMap(token => token.children ?? token);
  let depth = 0;
  for (const { nesting } of tokens) {
    depth += nesting;
    if (depth > MAX_MARKDOWN_DEPTH) {
      return 'tooDeep';
    }
  }
  const elementCount = tokens.filter(({ nesting }) => nesting >= 0).length;
  return elementCount > MAX_MARKDOWN_ELEMENTS ? 'tooLarge' : null;
}

import { normalizeTypedText } from './host-input';
import { foldText } from './text-folding';

/**
 * A query compiled to patterns that accept any case and accent. They run on the original text,
 * so no text is folded or indexed, and the offsets of a match need no mapping.
 */
export interface SearchQuery {
  /** Empty when the query matches everything. Appending to it can only remove matches. */
  foldedText: string;
  /** One per word. A text matches when it has them all, in any order. */
  patterns: readonly RegExp[];
}

interface MatchRange {
  start: number;
  end: number;
}

// The accented letters of the Latin, Greek and Cyrillic scripts.
const ACCENTED_CODE_RANGES = [
  [0x00c0, 0x024f],
  [0x0386, 0x04ff],
  [0x1e00, 0x1ffc],
] as const;

// Characters that have no Unicode decomposition, and the smart punctuation of phone keyboards.
const PLAIN_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

const OPTIONAL_MARKS = '[\\u0300-\\u036f]*';

// Each range is a native text span, and a message may have 100,000 characters.
const MAX_RANGES_PER_WORD = 200;

let variantsByCharacter: ReadonlyMap<string, string> | undefined;

function foldQueryText(text: string): string {
  return Array.from(
    foldText(text),
    character => PLAIN_EQUIVALENTS[character] ?? character,
  )
    .join('')
    .normalize('NFC');
}

function buildVariantTable(): Map<string, string> {
  const characters = Object.keys(PLAIN_EQUIVALENTS);
  for (const [firstCode, lastCode] of ACCENTED_CODE_RANGES) {
    for (let code = firstCode; code <= lastCode; code++) {
      characters.push(String.fromCharCode(code));
    }
  }
  // Folded in one call, because Hermes calls into the platform for each non-ASCII string.
  const foldedCharacters = foldQueryText(characters.join('\n')).split('\n');
  const table = new Map<string, string>();
  foldedCharacters.forEach((folded, index) => {
    table.set(folded, `${table.get(folded) ?? ''}${characters[index]}`);
  });
  return table;
}

function buildCharacterSource(character: string): string {
  variantsByCharacter ??= buildVariantTable();
  const variants = variantsByCharacter.get(character) ?? '';
  const members = character + character.toUpperCase() + variants;
  const source = `[${members.replace(/[\\\]^-]/g, '\\$&')}]${OPTIONAL_MARKS}`;
  // Hangul and kana, which macOS file names hold decomposed.
  const decomposed = character.normalize('NFD');
  return decomposed === character ? source : `(?:${source}|${decomposed})`;
}

function compileWord(word: string): RegExp {
  // A final "s" also matches "ß", so that "Straße" stays listed while "strasse" is typed.
  const source = word.replace(/(ss|s$)|./gu, (token, sharpS?: string) => {
    const tokenSource = Array.from(token, buildCharacterSource).join('');
    return sharpS ? `(?:${tokenSource}|[ßẞ])` : tokenSource;
  });
  return new RegExp(source, 'u');
}

export function compileSearchQuery(typedText: string): SearchQuery {
  const words = foldQueryText(normalizeTypedText(typedText))
    .split(/\s+/)
    .filter(Boolean);
  return { foldedText: words.join(' '), patterns: words.map(compileWord) };
}

export function matchesSearchQuery(
  text: string,
  { patterns }: SearchQuery,
): boolean {
  return patterns.every(pattern => pattern.test(text));
}

/** Sorted, non-overlapping UTF-16 ranges of `text`; `end` is exclusive. */
export function findSearchRanges(
  text: string,
  { patterns }: SearchQuery,
): MatchRange[] {
  const wordRanges = patterns
    .flatMap(pattern =>
      Array.from(text.matchAll(new RegExp(pattern, 'gu'))).slice(
        0,
        MAX_RANGES_PER_WORD,
      ),
    )
    .map(match => ({ start: match.index, end: match.index + match[0].length }))
    .sort((left, right) => left.start - right.start);
  const ranges: MatchRange[] = [];
  for (const range of wordRanges) {
    const lastRange = ranges.at(-1);
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      ranges.push(range);
    }
  }
  return ranges;
}

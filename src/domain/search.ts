const KANA_PATTERN = /[ぁ-ゖァ-ヶ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const REGEXP_SYNTAX_PATTERN = /[.*+?^${}()|[\]\\]/g;
/** A character with the combining or half-width voicing marks that follow it. */
const CHARACTER_PATTERN = /[^][\u0300-\u036F\u3099-\u309A\uFF9E-\uFF9F]*/gu;

export type Search<Item> = <Subtype extends Item>(
  items: readonly Subtype[],
  keyword: string,
) => readonly Subtype[];

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Folds character width, and joins a kana with its voicing mark. */
function normalizeWidth(text: string): string {
  return text.normalize('NFKC');
}

function buildKanaClass(kana: string): string {
  const offset = kana < 'ァ' ? KATAKANA_OFFSET : -KATAKANA_OFFSET;
  return `[${kana}${String.fromCharCode(kana.charCodeAt(0) + offset)}]`;
}

/**
 * Builds one pattern per word. The pattern accepts either kana script and
 * letter case, which is far cheaper than folding every searched text.
 */
function buildWordPatterns(keyword: string): RegExp[] {
  return normalizeWidth(keyword)
    .split(/\s+/)
    .filter(word => word !== '')
    .map(word =>
      word
        .replace(REGEXP_SYNTAX_PATTERN, '\\$&')
        .replace(KANA_PATTERN, buildKanaClass),
    )
    .map(source => new RegExp(source, 'i'));
}

/** Creates a search that keeps the items whose texts contain every word of the keyword. */
export function createSearch<Item extends object>(
  getTexts: (item: Item) => (string | undefined)[],
): Search<Item> {
  const textCache = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let text = textCache.get(item);
    if (text === undefined) {
      text = normalizeWidth(getTexts(item).join('\n'));
      textCache.set(item, text);
    }
    return text;
  }

  return (items, keyword) =>
    buildWordPatterns(keyword).reduce(
      (matches, pattern) =>
        matches.filter(item => pattern.test(getSearchText(item))),
      items,
    );
}

/** Splits `text` into the runs that do and do not match a word of `keyword`. */
export function splitByMatches(text: string, keyword: string): TextSegment[] {
  const normalizedText = normalizeWidth(text);
  const ranges = buildWordPatterns(keyword)
    .flatMap(pattern => [...normalizedText.matchAll(new RegExp(pattern, 'gi'))])
    .map(match => ({ start: match.index, end: match.index + match[0].length }));

  const segments: TextSegment[] = [];
  let start = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    const end = start + normalizeWidth(character).length;
    const isMatch = ranges.some(
      range => range.start < end && start < range.end,
    );
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    start = end;
  }
  return segments;
}

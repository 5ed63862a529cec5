/** Counts code points, so that a rare kanji or an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

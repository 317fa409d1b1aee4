/** A half-open range of indexes into the pasted text. */
export interface Span {
  start: number;
  end: number;
}

export function findSpans(text: string, pattern: RegExp): Span[] {
  return Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** Drops each span that overlaps an earlier element of `spans`, and sorts the rest by position. */
export function removeOverlaps<T extends Span>(spans: readonly T[], textLength: number): T[] {
  const isCovered = new Uint8Array(textLength);
  const keptSpans: T[] = [];
  for (const span of spans) {
    if (isCovered.subarray(span.start, span.end).includes(1)) continue;
    isCovered.fill(1, span.start, span.end);
    keptSpans.push(span);
  }
  return keptSpans.sort((a, b) => a.start - b.start);
}

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function countWords(text: string): number {
  return text.match(/[\p{L}\p{M}]+/gu)?.length ?? 0;
}

/** Splits `items` into groups, each of which ends with an item that satisfies `isLast` or with the final item. */
export function splitAfter<T>(items: readonly T[], isLast: (item: T, index: number) => boolean): T[][] {
  const groups: T[][] = [[]];
  for (const [index, item] of items.entries()) {
    groups.at(-1)?.push(item);
    if (isLast(item, index)) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

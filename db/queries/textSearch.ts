import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { normalizeSearchText } from '@/core/searchText';

/** ASCII and accented Latin, Greek and Cyrillic, Vietnamese, and full-width and half-width forms. */
const VARIANT_CODE_POINT_RANGES = [
  [0x41, 0x24f],
  [0x370, 0x52f],
  [0x1e00, 0x1eff],
  [0xff00, 0xff9f],
] as const;

let variantsByCharacter: Map<string, string> | undefined;

/** Maps each normalized character to the characters that normalize to it: "e" to "EÈÉÊËèéêë…". */
function buildVariantTable(): Map<string, string> {
  const table = new Map<string, string>();
  for (const [firstCodePoint, lastCodePoint] of VARIANT_CODE_POINT_RANGES) {
    for (let codePoint: number = firstCodePoint; codePoint <= lastCodePoint; codePoint += 1) {
      const variant = String.fromCodePoint(codePoint);
      const character = normalizeSearchText(variant);
      if (character !== variant) table.set(character, (table.get(character) ?? '') + variant);
    }
  }
  return table;
}

function toGlobToken(character: string): string {
  variantsByCharacter ??= buildVariantTable();
  // "^" would negate a character class. Every other metacharacter is literal at the start of one.
  return character === '^' ? character : `[${character}${variantsByCharacter.get(character) ?? ''}]`;
}

function containsVariant(column: SQLWrapper, normalizedText: string): SQL {
  const tokens = Array.from(normalizedText, toGlobToken);
  // GLOB reads a whole class at every position, so the smallest class, that of a rare letter, rejects values first.
  const [shortestToken = ''] = [...tokens].sort((first, second) => first.length - second.length);
  return sql`${column} glob ${`*${shortestToken}*`} and ${column} glob ${`*${tokens.join('')}*`}`;
}

/**
 * Matches values that contain `searchText`, ignoring letter case and accents. LIKE ignores only the case of ASCII
 * letters, so values with other characters are also tested with a slower GLOB that lists each character's variants.
 */
export function containsText(column: SQLWrapper, searchText: string): SQL {
  const normalizedText = normalizeSearchText(searchText);
  const likePattern = `%${normalizedText.replace(/[\\%_]/g, '\\$&')}%`;
  const hasNonAsciiCharacter = sql`length(${column}) < length(cast(${column} as blob))`;
  return sql`(${column} like ${likePattern} escape '\\' or (${hasNonAsciiCharacter} and ${containsVariant(column, normalizedText)}))`;
}

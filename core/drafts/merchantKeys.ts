import { normalizeSearchText } from '../searchText';

/** Words that banks and payment processors add around a merchant's name, normalized. */
const GENERIC_WORDS = new Set(
  [
    'ach card checkcard contactless credit debit direct mastercard online payment pos purchase ref store transfer visa',
    'paypal pp sq sumup tst zettle com www inc llc ltd gmbh the to at from',
    'compra pago recibo tarjeta transferencia',
    'dauerauftrag filiale kartenzahlung lastschrift sepa uberweisung',
    'achat carte cb paiement prelevement prlv vir virement',
  ].flatMap((words) => words.split(' '))
);

const TOKEN_PATTERN = /[\p{L}\p{M}\d]+/gu;

/** A name with a store number attached, as in "lidl0423". A short Latin prefix belongs to a reference instead. */
const NUMBERED_NAME_PATTERN = /^([a-z]{4,}(?=\d+$)|[^a-z\d]{2,}(?=\d))/;

export interface MerchantKeys {
  /** Every significant word: "acme mart portland" for "POS ACME MART #12 PORTLAND". */
  fullKey: string;
  /** The words before the first number, which usually separates the name from the location: "acme mart". */
  nameKey: string;
}

/** Reduces a merchant or a note to keys without letter case, accents, store numbers and references. */
export function getMerchantKeys(text: string): MerchantKeys {
  const tokens = normalizeSearchText(text).replace(/['’]/g, '').match(TOKEN_PATTERN) ?? [];
  const words: string[] = [];
  let nameKey = '';
  for (const token of tokens) {
    const hasDigit = /\d/.test(token);
    const word = hasDigit ? NUMBERED_NAME_PATTERN.exec(token)?.[0] : token;
    if (word && !GENERIC_WORDS.has(word)) words.push(word);
    if (hasDigit) nameKey ||= words.join(' ');
  }

  // A name such as "O2" has no significant word.
  const fullKey = words.join(' ') || tokens.join(' ');
  return { fullKey, nameKey: nameKey || fullKey };
}

const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD JMD TTD BBD BSD BZD BND FJD NAD XCD';
const PESOS = 'MXN ARS CLP COP UYU DOP CUP';

/**
 * Symbols and words, in lower case, by the currencies that they can mean. Where there are several, the ledger's
 * currency or the locale's region selects one, and the first is the default.
 */
export const CURRENCY_MARKERS: Readonly<Record<string, string>> = {
  [`${DOLLARS} ${PESOS}`]: '$',
  [DOLLARS]: 'dollar, dollars, buck, bucks, dólar, dólares, dolares',
  [`${PESOS} PHP`]: 'peso, pesos',
  'JPY CNY': '¥',
  'CNY TWD HKD': '元, 块, 块钱, 塊, 圓',
  'GBP EGP': 'pound, pounds',
  'SEK NOK DKK ISK': 'kr, kr., kronor, kroner',
  'INR PKR LKR NPR MUR': 'rupee, rupees',
  // Brazilian text messages write "R$" as "RS".
  'INR PKR LKR NPR MUR BRL': 'rs, rs.',
  'CHF XOF XAF': 'fr., sfr, franken, francs',
  'XOF XAF': 'fcfa, f cfa, cfa',
  USD: 'us$, u$s, u$, 美元, 美金, ドル, 달러',
  EUR: '€, euro, euros, 欧元, ユーロ, евро',
  GBP: '£, quid, 英镑',
  JPY: '円, yen, jp¥, 日元',
  CNY: 'rmb, yuan, cn¥, 人民币, 人民幣',
  INR: '₹, रु, रुपये',
  KRW: '₩, 원',
  CAD: 'c$, ca$, can$, cdn',
  AUD: 'a$, au$',
  NZD: 'nz$',
  SGD: 's$, sg$',
  HKD: 'hk$, 港币, 港幣, 港元',
  TWD: 'nt$, ntd, 新台幣, 台幣',
  MXN: 'mx$',
  DOP: 'rd$',
  BRL: 'r$, reais',
  PEN: 's/, s/., soles',
  PLN: 'zł, zl',
  CZK: 'kč, kc',
  HUF: 'ft, forint',
  RON: 'lei',
  BGN: 'лв, лв.',
  'RUB BYN': 'руб, руб., рублей, р.',
  RUB: '₽, rur',
  UAH: '₴, грн, грн.',
  KZT: '₸, тг, тенге',
  TRY: '₺, tl',
  ILS: '₪, nis, ש״ח, ש"ח',
  THB: '฿, baht, บาท',
  VND: '₫, đ, vnđ',
  PHP: '₱',
  IDR: 'rp, rp., rupiah',
  MYR: 'rm, ringgit',
  NGN: '₦, naira',
  GHS: '₵, gh₵, ghc',
  KES: 'ksh, ksh., kshs',
  TZS: 'tsh, tshs',
  UGX: 'ush, ushs',
  BDT: '৳, tk, tk., taka, টাকা',
  AED: 'د.إ, dhs',
  'AED MAD': 'dirham, dirhams, درهم',
  'SAR QAR OMR YER IRR': 'ريال, riyal, riyals',
  'JOD KWD BHD IQD': 'دينار',
  SAR: 'ر.س',
  QAR: 'ر.ق',
  KWD: 'د.ك',
  IRR: 'ریال',
  ETB: 'birr, ብር',
  NPR: 'nrs, nrs., रू',
  UZS: "сум, so'm",
  EGP: 'e£, ج.م, جم, جنيه',
  JOD: 'د.أ, د.ا',
  OMR: 'ر.ع',
  GEL: '₾',
  AZN: '₼',
  CRC: '₡',
};

/** Markers that are ordinary letters elsewhere, so they count only for a ledger or a region with that currency. */
export const LOCAL_CURRENCY_MARKERS: Readonly<Record<string, string>> = {
  ZAR: 'r, rand',
  NGN: 'n',
  GTQ: 'q',
  'PHP BWP': 'p',
  KWD: 'kd',
  BHD: 'bd',
  SAR: 'sr',
  QAR: 'qr',
  RUB: 'р',
  KRW: 'won',
  'XOF XAF': 'f',
  OMR: 'ro',
  JOD: 'jd',
  ETB: 'br',
  EGP: 'le, l.e',
  UGX: 'shs',
  MZN: 'mt',
  'ZMW MWK MMK': 'k',
  MWK: 'mk',
  MAD: 'dh',
  TND: 'dt',
  DZD: 'da',
  RSD: 'din',
  'BOB VES': 'bs, bs.',
};

/** ISO 4217 codes that are more often a word or an abbreviation. They count under the same condition. */
export const AMBIGUOUS_CURRENCY_CODES: readonly string[] =
  'ALL TOP CUP PEN BOB MAD GEL SOS MOP BAM AMD CHE COU ERN LSL SSP STN USN XXX XTS'.split(' ');

/** The currencies whose symbol, such as €, £ or ₹, is missing from the OCR model's alphabet. */
export const UNREADABLE_SYMBOL_CURRENCIES: readonly string[] = 'EUR GBP INR KRW ILS NGN PHP THB TRY'.split(' ');

/** The currencies whose countries do not print a decimal comma. */
export const DECIMAL_POINT_CURRENCIES: readonly string[] = 'USD GBP AUD NZD INR CNY HKD SGD MYR MXN JPY KRW'.split(' ');

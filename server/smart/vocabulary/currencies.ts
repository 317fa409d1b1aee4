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
  'GBP EGP': '£, pound, pounds, quid',
  'SEK NOK DKK ISK': 'kr, kr., kronor, kroner',
  'INR PKR LKR NPR MUR': 'rs, rs., rupee, rupees',
  'CHF XOF XAF': 'fr., sfr, franken, francs',
  'XOF XAF': 'fcfa, f cfa, cfa',
  USD: 'us$, u$s, u$, 美元, 美金, ドル, 달러',
  EUR: '€, euro, euros, 欧元, ユーロ, евро',
  GBP: '英镑',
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
  RUB: '₽, руб, руб., р., rur',
  UAH: '₴, грн, грн.',
  KZT: '₸',
  TRY: '₺, tl',
  ILS: '₪, nis, ש"ח',
  THB: '฿, baht, บาท',
  VND: '₫, đ, vnđ',
  PHP: '₱',
  IDR: 'rp, rp., rupiah',
  MYR: 'rm, ringgit',
  NGN: '₦, naira',
  GHS: '₵, gh₵, ghc',
  KES: 'ksh, ksh., kshs',
  TZS: 'tsh',
  UGX: 'ush',
  BDT: '৳, tk, tk.',
  AED: 'د.إ, dhs',
  'AED MAD': 'dirham, dirhams, درهم',
  'SAR QAR OMR': 'ر.س, ريال, riyal, riyals',
  EGP: 'e£, ج.م, جنيه',
  JOD: 'jd, د.أ, د.ا',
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
};

/** ISO 4217 codes that are more often a word or an abbreviation. They count under the same condition. */
export const AMBIGUOUS_CURRENCY_CODES: readonly string[] =
  'ALL TOP CUP PEN BOB MAD GEL SOS MOP BAM AMD CHE COU ERN LSL SSP STN USN XXX XTS'.split(' ');

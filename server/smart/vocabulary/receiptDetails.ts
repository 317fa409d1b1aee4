import type { DefaultCategoryKey } from '@/core/defaultCategories';

import type { Vocabulary } from '../common/text';

export const DATE_LABEL_KEYWORDS = {
  issued: {
    en: 'invoice date, date of issue, issue date, issued, date paid, paid on, payment date, receipt date, bill date',
    es: 'fecha de emisión, fecha de factura, fecha factura',
    de: 'rechnungsdatum, belegdatum, kaufdatum',
    fr: "date de facture, date de facturation, date de la facture, date d'émission, facture du",
    it: 'data fattura, data documento',
    nl: 'factuurdatum, factuur datum',
    pt: 'emissão',
    ms: 'tarikh invois',
    ja: '発行日, 請求日',
    zh: '开票日期, 交易时间, 支付时间',
  },
  generic: {
    en: 'date, dated, dt',
    es: 'fecha',
    de: 'datum',
    fr: 'facture',
    it: 'data',
    ms: 'tarikh',
    ja: '日付, 日時',
    zh: '日期, 时间',
  },
  unrelated: {
    en: `due, due date, date due, pay by, exp, expir*, valid*, until, thru, through, before, return*, warranty, period,
      order date, delivery date, ship date, arrival, check in, since, ends, offer, promo*, next`,
    es: 'vencimiento, fecha de vencimiento, válido, hasta, caduca*',
    de: 'fällig*, zahlbar, gültig*, bis, lieferdatum, bestelldatum, *zeitraum, zahlungsziel',
    fr: "échéance, date limite, à payer, valable, jusqu'au, période, commande",
    it: 'scadenza, entro',
    nl: 'vervaldatum, geldig, besteldatum, orderdatum',
    pt: 'vencimento, validade',
    ms: 'tamat, sehingga, luput',
    ja: '期限',
    zh: '有效期, 到期',
  },
} satisfies Record<string, Vocabulary>;

/** Legal forms, which mark a line as the name of a business. */
export const COMPANY_KEYWORDS: Vocabulary = {
  en: 'ltd, limited, llc, llp, inc, plc, pty, pte, pvt, enterprise, enterprises, trading',
  es: 's l, s a',
  de: 'gmbh, ag, kg, ohg, e k',
  fr: 'sarl, sas, eurl',
  it: 'srl, s r l, s p a, snc',
  nl: 'bv, b v, n v, vof',
  pt: 'lda, ltda',
  ms: 'sdn, bhd, berhad, syarikat, perniagaan, kedai, restoran',
  ja: '会社',
  zh: '公司',
};

/** Phrases that precede the merchant's name, as regular text. */
export const SELLER_PREFIXES: Vocabulary = {
  en: 'welcome to, sold by, seller, receipt from, thank you for shopping at, thank you for dining at',
  es: 'bienvenido a, bienvenidos a, vendido por',
  de: 'willkommen bei, verkauft von',
  fr: 'bienvenue chez, vendu par',
  it: 'venduto da',
  nl: 'welkom bij, verkocht door',
  ms: 'selamat datang ke',
};

/** Titles, field names and address words, which rule a line out as the merchant's name. */
export const NON_MERCHANT_KEYWORDS: Vocabulary = {
  en: `receipt, invoice*, bill, copy, duplicate, reprint, welcome, thank*, order, table, server, cashier, guest*, check,
    customer, date, page, tel, phone, fax, www, http*, email, address, street, st, ave, avenue, road, rd, blvd, hwy,
    highway, suite, floor, lot, gst, vat, reg, dine in, walk in, take out, description, qty, paid`,
  es: 'factura, recibo, ticket, gracias, calle, avda, cif, nif, cliente',
  de: 'rechnung*, quittung, *beleg, kassenbon, danke, *strasse, *strabe, str, telefon, kunde*',
  fr: 'facture, reçu, merci, rue, siret, client',
  it: 'fattura, scontrino, documento, grazie, p iva',
  nl: 'factuur*, *datum, kassabon, *adres, *straat, klant*',
  pt: 'fatura, cupom, rua, cnpj',
  ms: 'resit, invois, jalan, jln, taman, terima kasih',
  ja: '領収, 领收, 請求書, レシート',
  zh: '发票, 收据, 小票, 欢迎, 电话, 地址, 账单, 详情',
};

/** Headings of the buyer's address on an invoice. */
export const BUYER_KEYWORDS: Vocabulary = {
  en: 'bill to, billed to, ship to, sold to, invoice to, billing address, shipping address, attn',
  es: 'facturar a, cliente',
  de: 'rechnungsadresse, lieferadresse',
  fr: 'facturé à, adresse de facturation',
  it: 'destinatario, spett',
  nl: 'factuuradres, afleveradres',
  ms: 'kepada',
  zh: '购买方',
};

export const REFUND_KEYWORDS: Vocabulary = {
  en: 'refund, refunded, refund receipt, return, returned, return receipt, credit note, credit memo',
  es: 'devolución, nota de crédito',
  de: 'gutschrift, retoure, rückgabe',
  fr: 'avoir, remboursement',
  it: 'reso, rimborso, nota di credito',
  nl: 'creditnota, creditfactuur, retour',
  pt: 'devolução',
  ms: 'nota kredit',
  ja: '返品, 返金',
  zh: '退款, 退货',
};

/** Words of a payment app's confirmation screen. */
export const CONFIRMATION_KEYWORDS: Vocabulary = {
  en: 'completed, complete, successful, successfully, paid to, sent to, received from, transaction id',
  es: 'completado, completada, pago realizado',
  de: 'abgeschlossen, erfolgreich',
  fr: 'terminé, effectué',
  it: 'completato, eseguito',
  nl: 'voltooid, geslaagd',
  pt: 'concluído, comprovante',
  ms: 'berjaya',
  ja: '完了',
  zh: '支付成功, 交易成功, 已收钱, 交易单号',
};

/** Tax names and legal forms, by the currencies of the countries that use them. The first currency is the default. */
export const CURRENCY_HINT_KEYWORDS: Record<string, Vocabulary> = {
  'EUR CHF': { de: 'mwst, ust, rückgeld, summe' },
  'EUR CHF XOF XAF MAD TND DZD RON': { fr: 'tva, ttc' },
  EUR: { nl: 'btw', it: 'scontrino, documento commerciale', es: 'factura simplificada', pt: 'contribuinte' },
  'EUR MXN ARS CLP COP UYU PYG GTQ CRC BOB AOA MZN CHF': { es: 'iva' },
  GBP: { en: 'co uk' },
  CAD: { en: 'hst', fr: 'tvq' },
  AUD: { en: 'abn' },
  INR: { en: 'gstin, cgst, sgst, upi' },
  SGD: { en: 'pte ltd' },
  BRL: { pt: 'cnpj' },
  MYR: { ms: 'sdn bhd, selangor, kuala lumpur, johor' },
  'MYR IDR SGD BND': { ms: 'jalan' },
  JPY: { ja: '消費税, 消费税, 領収, 税込' },
  CNY: { zh: '找零, 实付, 发票, 支付成功, 交易成功, 交易单号' },
};

/** Words that a kind of business prints on every receipt, whatever was bought. */
export const RECEIPT_CATEGORY_KEYWORDS: Partial<Record<DefaultCategoryKey, Vocabulary>> = {
  food: {
    en: 'table, tbl, guests, waiter, dine in, take out, take away, drive thru, gratuity, pax, milk, bread, chicken',
    es: 'mesa, camarero, comensales, leche',
    de: 'tisch, *milch, *brot, *brötchen',
    fr: 'couverts, sur place, à emporter, lait',
    it: 'tavolo, coperto',
    nl: 'tafel, melk, *brood',
    pt: 'garçom, leite',
    ms: 'restoran, meja, nasi, ayam',
    zh: '桌号, 堂食',
  },
  health: { en: 'rx, prescription', de: 'rezept, pzn', ms: 'farmasi, klinik' },
  shopping: { en: 'stationery, bookstores, fitting room', de: 'möbel*, elektro*', ms: 'alat tulis, pakaian' },
  transport: {
    en: 'pump, unleaded, diesel, gallons',
    es: 'surtidor, gasóleo',
    de: 'zapfsäule, säulen nr',
    fr: 'gazole, sans plomb',
    it: 'gasolio, benzina',
  },
};

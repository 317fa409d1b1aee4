import type { Vocabulary } from '../common/text';

const amount: Vocabulary = {
  en: 'amount, amt, sum of, value',
  de: 'betrag, in höhe von',
  es: 'monto, importe, valor',
  fr: 'montant',
  it: 'importo',
  nl: 'bedrag',
  pl: 'kwot*',
  cs: 'částka, částku, suma',
  tr: 'tutar',
  ru: 'сумма, сумму, сума, summa',
  id: 'sebesar, senilai, nominal, jumlah, sejumlah',
  vi: 'số tiền, gd, ps',
  ar: '*مبلغ, بقيمة',
  th: 'จำนวน',
  ja: '金額',
  zh: '金额',
  ko: '금액',
};

const total: Vocabulary = {
  en: 'total',
  de: 'summe, gesamt, insgesamt',
  it: 'totale',
  nl: 'totaal',
  pl: 'razem',
  tr: 'toplam',
  ru: 'итого, всего',
  ja: '合計',
  zh: '合计, 总计, 总额, 總計, 共计, 总共, 一共',
  ko: '합계',
};

/** The sum that was paid, which outranks any other total of an order. */
const grandTotal: Vocabulary = {
  en: `grand total, order total, total paid, total charged, amount paid, amount charged, total amount paid, payment total,
    total payment, total refund, refund total, total incl vat, total including tax, total including vat, total inc vat, total with tax`,
  de: 'gesamtbetrag, gesamtsumme, endbetrag, rechnungsbetrag',
  es: 'total del pedido, total pagado, importe total',
  fr: 'total ttc, montant total, total de la commande, total payé',
  pt: 'valor total, total do pedido, total pago',
  ja: '注文合計, 総合計, 支払い金額, 支払金額',
  zh: '实付, 實付, 订单总额',
};

const subtotal: Vocabulary = {
  en: 'subtotal, sub total, item total, items total, total before tax, total excl, total excluding',
  de: 'zwischensumme, nettobetrag',
  fr: 'sous total, total ht',
  it: 'subtotale',
  nl: 'subtotaal',
  ja: '小計, 商品合計',
  zh: '小计, 商品总价, 商品总额, 商品金额',
};

/** Fees, taxes, discounts and conversions that are named next to the amount. */
const adjustment: Vocabulary = {
  en: `fee, fees, fee charged, tax charged, charges, service charge, transaction cost, transaction charge, commission, levy, tax, taxes, vat, gst,
    duty, shipping, postage, discount, you saved, total savings, total tax, total discount, tip, tendered, change,
    equivalent, approx, exchange rate, markup`,
  de: '*gebühr, *gebühren, entgelt, mwst, versand*, rabatt, trinkgeld',
  es: 'comisión, costo, iva, impuesto*, gastos de envío, descuento, propina',
  fr: 'frais, tva, livraison, remise',
  pt: 'taxa, tarifa, frete, desconto, iof',
  it: 'commissione, spedizione, sconto',
  pl: 'prowizja, poplatek',
  tr: 'ücret*, komisyon, masraf*',
  ru: 'комисси*, комісія, komissiya',
  id: 'biaya, ongkir',
  sw: 'ada, makato, tozo',
  ar: '*رسوم, *عمولة, *ضريبة, مصاريف',
  fa: 'کارمزد',
  th: 'ค่าธรรมเนียม',
  ja: '手数料, 消費税, 送料, 割引',
  zh: '手续费, 手續費, 服务费, 运费, 配送费, 优惠',
  ko: '수수료',
};

/** Balances, limits and running totals. */
const balance: Vocabulary = {
  en: `balance, bal, clear bal, baln, avlbal, avbal, availbal, avlbl, avbl, avl, avail, available, available credit, credit available,
    limit, lmt, credit limit, credit line, credit balance, overdrawn, outstanding, remaining, left to spend, amount you can, spent today, so far,
    total spent, points worth, last payment, total points, reward points, spent this month, threshold, more than, greater than, exceeds, exceeded, exceeding, above, below`,
  de: '*kontostand, *guthaben, verfügbar*, *limit',
  es: 'saldo, disponible, disp, cupo, límite',
  fr: 'solde, nouveau solde, plafond, encours',
  pt: 'disponível',
  it: 'disponibil*',
  pl: 'dostępne, stan konta',
  cs: 'zůstatek, zostatok',
  hu: '*egyenleg*',
  ro: 'soldul, sold disponibil',
  el: 'υπόλοιπο',
  tr: 'bakiye*, limiti*, kalan',
  ru: 'баланс, остаток, ост, доступно, лимит, залишок, бал, ostatok, dostupno, balans',
  id: 'baki, sisa',
  vi: 'số dư, sd, sdc, hạn mức',
  sw: 'salio',
  ar: '*رصيد*, المتاح, المتبقي, الحد',
  fa: 'مانده, موجودی, موجودي',
  he: 'יתרה',
  hi: 'शेष, बैलेंस',
  am: 'ቀሪ',
  th: 'คงเหลือ, ใช้ได้, วงเงิน',
  ja: '残高, 利用可能, 限度額',
  zh: '余额, 餘額, 额度, 額度, 结余',
  ko: '잔액, 누적, 한도',
};

const amountDue: Vocabulary = {
  en: `amount due, amt due, total due, min due, minimum due, total amount due, minimum payment, min payment, due amount,
    due amt, balance due, statement balance`,
  es: 'pago mínimo',
  pt: 'pagamento mínimo',
  tr: 'asgari, borcu*',
  zh: '应还, 最低还款, 應繳',
};

const card: Vocabulary = {
  en: `card, credit card, a credit card, debit card, a debit card, cr card, dr card, credit crd, creditcard, cc, visa,
    mastercard, amex, visa credit, cashback card, cashback credit card, cash back card, charge card`,
  de: '*karte',
  es: 'tarjeta, t cred, t deb',
  fr: 'carte, carte de crédit',
  pt: 'cartão',
  it: 'carta',
  pl: 'karta, karty, kartou',
  ro: 'cardul, card de credit, cardul de credit',
  tr: 'kartınız*',
  ru: 'карт*',
  id: 'kartu, kartu kredit, kad kredit',
  ar: '*بطاق*',
  fa: 'کارت, كارت',
  hi: 'क्रेडिट कार्ड, डेबिट कार्ड',
  th: 'บัตร',
  ja: 'カード',
  zh: '信用卡, 储蓄卡, 借记卡',
  ko: '카드, 체크',
};

/** Words that introduce a number which is not money. */
const identifier: Vocabulary = {
  en: `account, acct, acc, a c, ac, ending, ending in, ending with, ref, refno, reference, rrn, utr, code, id, no, number,
    transaction id, txn id, trxid, txnid, upi, imps, neft, iban, po box, p o box, suite, auth code, approval code,
    authorization code, quantity, qty, order`,
  de: 'konto, nr, *nummer, endziffer*, endung, referenz',
  es: 'cuenta, cta, terminada en, terminación, referencia, folio, número, llama al, pedido',
  fr: 'compte, commande, terminant par',
  pt: 'conta, final',
  cs: 'účet, účtu, rachunku',
  ru: 'счет*, рахун*',
  id: 'rekening, rek',
  sw: 'akaunti, inayoishia',
  ar: '*حساب*, رقم, *مرجع*, المنتهية',
  th: 'บัญชี, บช',
  ja: '番号, 口座, 末尾',
  zh: '尾号, 尾號, 账户, 帐户, 单号, 末四碼',
};

export const FIELD_KEYWORDS = {
  amount,
  total,
  grandTotal,
  subtotal,
  adjustment,
  balance,
  amountDue,
  card,
  identifier,
  /** Directly precedes the limit of an alert: "withdrawal over $100". */
  threshold: { en: 'over, at least, in excess of', es: 'superior a, mayor a', fr: 'supérieur à', pt: 'acima de' },
  period: { en: 'period, this week, this month, this year', es: 'esta semana, este mes' },
  /** Names an account without introducing its number. */
  accountName: { en: 'wallet, checking, chequing, savings, bank' },
  /** Opens an e-mail. */
  greeting: {
    en: 'hi, hello, dear, dear beneficiary, thanks for, thank you for, receipt, order confirmation',
    de: 'hallo, guten tag, sehr geehrte*, vielen dank für, bestellbestätigung',
    es: 'hola, estimado, estimada, gracias por',
    fr: 'bonjour, merci pour',
    ja: 'ありがとうございます',
    zh: '您好, 感谢您',
  },
  /** Starts the advice with which a message ends. */
  instruction: {
    en: `call, dial, sms, tel, contact, click, visit, view, reply, forward, fwd, if, not you, in case of, for dispute, to block,
      for help, for queries, for enquiries, helpline, for banking, thank you for banking, powered by, download, never share, do not share`,
    es: 'llama al, llame al, si no, dudas, inquietudes, revisa',
    pt: 'ligue, caso não',
  },
  /** Introduces a date that is not the transaction's. */
  otherDate: {
    en: 'arriving, arrives, delivery, deliver by, valid, expires, expiry, until, till, renews, next billing, next billing date, check in',
    de: 'lieferung, zustellung, gültig',
    es: 'entrega, llega',
    ja: 'お届け',
    zh: '送达',
  },
} satisfies Record<string, Vocabulary>;

/** Words before and after the name of the other party. */
export const PARTY_KEYWORDS = {
  merchant: {
    en: 'at, merchant, merchant name, payee, desc, des, description, narration, remarks, info, where',
    de: 'bei, händler',
    es: 'en, comercio, establecimiento',
    fr: 'chez, commerçant',
    pt: 'em, estabelecimento',
    it: 'presso',
    nl: 'bij',
    pl: 'miejsce, místo',
    id: 'di',
    ar: 'لدى, عند',
    ja: '利用先, 利用店名, 利用店舗, 店舗名, 加盟店',
    zh: '在, 商户, 商家, 收款方, 收款人',
  },
  merchantSuffix: { tr: 'firmasında*, işyerinde*, tarafından', ja: 'にて, さんから' },
  recipient: {
    en: 'to, towards',
    es: 'para',
    fr: 'vers',
    nl: 'aan',
    sw: 'kwa',
    id: 'ke',
    ru: 'получатель',
    ar: 'إلى, الى',
    zh: '向',
  },
  sender: {
    en: 'from, by',
    de: 'von',
    es: 'de',
    it: 'da',
    nl: 'van',
    sv: 'från, fra',
    sw: 'kutoka kwa',
    pl: 'od',
    ru: 'от',
    id: 'dari',
    ar: 'من',
  },
  purpose: { en: 'for, with, as', de: 'für', es: 'por', fr: 'pour' },
  pastTense: { en: 'was, were, been' },
  /** Precedes the word that states the outcome of a payment. */
  auxiliary: {
    en: 'is, has, could',
    de: 'wurde, wurden',
    es: 'fue, ha sido',
    fr: 'a été',
    pt: 'foi',
    it: 'stata, stato',
  },
  /** Suggests that a payment has not been completed, without stating it. */
  failureHint: {
    en: 'not, cannot, wasn t, hasn t, couldn t, didn t, unable, due to, is pending, is returned, on hold, try again, sorry, yes or no',
    de: 'nicht, leider',
    es: 'no fue, no ha, debido a, pendiente',
    fr: 'n a pas, en raison, en attente',
    pt: 'não, pendente',
    ru: 'не',
    ar: 'بسبب, لم',
    zh: '未能, 正在',
  },
  functionWord: {
    en: `a, an, on, in, of, via, using, through, thru, have, your, you, ur, not present, we, we ve, be, just, now, et, gmt, new, date, time, dated, dt, details, updated,
      customer, thank, thanks, please, current, alert, transaction alert, credit union, sent from my,
      on account of, email was sent, as requested, as you requested, you received this, refund policy, no reply`,
    de: 'am, mit, ihr, ihre, ihrem, ihrer, dein, deine, deiner, du hast, sie haben, über',
    es: 'el, a la, con, desde, tu, su, fecha',
    fr: 'le, du, avec, votre, vous, sur',
    pt: 'seu, sua, você',
    tr: 'tarihinde, tutarında, ile biten, hesabınıza bağlı',
    ja: '日時, 利用日',
    zh: '您, 于',
    ko: '일시불, 발신',
  },
} satisfies Record<string, Vocabulary>;

/** A period after one of these words does not end a sentence. */
export const ABBREVIATIONS: readonly string[] =
  'no nr ac acc acct avl avbl avail bal amt lmt dr cr ref txn trx min mr mrs ms st disp cta rek approx incl inkl mwst'.split(
    ' '
  );

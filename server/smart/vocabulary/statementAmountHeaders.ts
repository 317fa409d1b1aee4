import type { Vocabulary } from '../common/text';

export const AMOUNT_HEADERS: Vocabulary = {
  en: '*amount*, amt, value, sum, total, gross, net, cost',
  de: '*betrag*, umsatz, brutto, netto, summe',
  fr: 'montant*, somme, brut',
  es: 'importe, monto, valor, cantidad, bruto, neto',
  it: 'importo, ammontare, lordo',
  pt: 'montante, quantia, líquido, import',
  nl: '*bedrag',
  nordic: '*belopp, *beløb, *beløp, määrä, summa, upphæð',
  slavic: 'kwota, částka, objem, suma, čiastka, iznos, znesek, сумма, сума, износ',
  other: '*összeg*, tutar*, miktar, ποσό, jumlah, nominal, mutasi, amaun, số tiền, จำนวนเงิน, סכום, *مبلغ, राशि',
  cjk: '金额, 金額, 发生额, 利用額, 請求額, 総額, 금액',
};

export const DEBIT_HEADERS: Vocabulary = {
  en: `debit, debits, debited, debitamount, dr, withdraw*, out, paidout, moneyout, outflow*, outgoing*, spent, expense*,
    payments, charges, charge, purchases, subtract*, deduct*`,
  de: 'soll, belastung*, ausgang, ausgänge, ausgabe*, auszahlung*, lastschrift, abbuchung',
  fr: 'retrait*, dépense*, sortie*',
  es: 'cargo, cargos, debe, débito*, retiro*, egreso*, gasto*, giros, salida*',
  it: 'addebit*, uscit*, dare',
  pt: 'saída*, despesa*',
  nl: 'af, debet, uit, afschrijving*',
  nordic: 'uttag, ut, hævet, hævning, udbetaling, uttak, otto, veloitus',
  slavic: 'obciążeni*, wydatki, wypłat*, výdaj*, isplata, duguje, breme, расход*, списани*, дебет, дебит, витрати',
  // Matching ignores accents, so "nợ" alone would also match the "No." of "Card No.".
  other: 'terhelés, borç, χρέωση, keluar, ghi nợ, phát sinh nợ, tiền rút, rút ra, ถอน, *חובה, *مدين, *سحب',
  cjk: '支出, 借, 出金, 払出, 引出, 引き出, 支払, 払戻, 提款, 提出, 支取, 转出, 출금, 찾으신, 지출, 지급',
};

/** Money out on a bank statement, but as often a word of a plain amount column ("Payment amount"). */
export const PAYMENT_HEADERS: Vocabulary = { en: 'payment, paid', es: 'pagos', fr: 'paiements' };

/** A header with a debit and a credit word, such as "Debit/Credit" or 入出金, is that of a signed amount. */
export const CREDIT_HEADERS: Vocabulary = {
  en: `credit, credits, credited, creditamount, cr, deposit*, paid in, paidin, money in, moneyin, cash in, inflow*,
    incoming*, received, receipts, income, lodgement*, additions, added`,
  de: 'haben, gutschrift*, eingang, eingänge, einnahme*, einzahlung*',
  fr: 'dépôt*, recette*, entrée*, versement*',
  es: 'abono*, haber, crédito*, ingreso*, entrada*',
  it: 'accredit*, entrat*, avere',
  pt: 'receita*',
  nl: 'bij, bijschrijving*',
  nordic: 'insättning*, inn, innskudd, indsat, indbetaling, pano, hyvitys, kredit',
  slavic: 'uznani*, wpływ*, wpłat*, příjem, příjmy, uplata, potražuje, dobro, приход*, поступлени*, зачислени*, кредит',
  other: 'jóváírás, alacak, πίστωση, masuk, ghi có, phát sinh có, gửi vào, ฝาก, *זכות, *دائن, *إيداع',
  cjk: '收入, 贷, 貸, 入金, 預入, 預り, 預かり, 預け, 入出金, 存入, 存款, 转入, 입금, 맡기신, 수입, 입출금',
};

/** Money in only as the last word of a header: "Amount in", but not "Amount in EUR". */
export const CREDIT_HEADER_SUFFIX = /(?:^|[ _])in(?: ?\(.*\))?$|\bin ?\/ ?out\b/i;

export const BALANCE_HEADERS: Vocabulary = {
  en: '*balance*, bal, running total',
  european:
    '*saldo*, kontostand, solde, sold, disponible, behållning, staða, egyenleg, bakiye, υπόλοιπο, likutis, jääk',
  de: 'guthaben',
  slavic: 'zůstatek, zostatok, stanje, остаток, баланс, залишок, салдо',
  other: 'baki, số dư, คงเหลือ, *יתרה, *رصيد',
  cjk: '余额, 餘額, 結餘, 结余, 残高, 現在高, 貸付 高, 잔액, 잔고',
};

export const FEE_HEADERS: Vocabulary = {
  en: 'fee, fees, commission*',
  european: '*gebühr*, frais, comisión, tarifa, kosten, avgift, gebyr, prowizja, poplatek, комисси*, комісі*',
  cjk: '手续费, 服务费, 手数料, 수수료',
};

/** Numbers that are not the amount of the transaction, even when the header also has a word for "amount". */
export const AUXILIARY_NUMBER_HEADERS: Vocabulary = {
  en: 'rate, tax, vat, gst, tip, quantity, qty, shares, units, limit, cashback, points, rewards, refunded, discount, due',
  european:
    '*kurs*, steuer*, stück, taux, cours, tva, tasa, cambio, iva, cotação, koers, курс, кэшбэк, кешбек*, бонус*',
  cjk: '汇率, 退款, 优惠, 积分, レート, ポイント, 환율, 포인트, 할인',
};

/** Marks the amount that changed the account's balance, where a table has several. */
export const BILLED_HEADERS: Vocabulary = {
  en: 'net, billing, billed, settled, settlement, account currency, card currency, after fees, incl, including',
  european: 'netto, neto, líquido, kontowährung, rachunku, účtu, счета, платежа, карты, картки, חיוב',
  cjk: '入账, 入帳, 记账, 清算, 结算, 人民币, 实付, 請求, 청구',
};

export const MINOR_UNIT_HEADERS: Vocabulary = { en: 'cents, pence, minor units' };

export const FOREIGN_HEADERS: Vocabulary = {
  en: 'foreign, international, intl, original, orig, local, fx, target, converted, instructed',
  european: 'fremdwährung*, original*, ursprung*, origine, étrangère, extranjera, origen, oorspr*, utl, utländskt',
  cjk: '外币, 原币, 外貨, 現地, 海外, 해외, 현지',
};

/** An identifier whatever precedes it: "Debit card number" is not a debit. */
export const IDENTIFIER_HEADER_SUFFIX = /(?:[ _](?:id|no|nr|number)\.?|#)$/i;

export const IDENTIFIER_HEADERS: Vocabulary = {
  en: 'id, no, nr, num, number, ref, reference, code, check, cheque, chq, account, card, serial, branch, phone, zip, mcc',
  de: '*nummer, *konto, blz, iban, bic, *referenz',
  european:
    'n, numéro, nro, compte, cuenta, conta, código, documento, sucursal, *rekening, symbol, číslo, numer, номер',
  cjk: '号, 號, 番号, 번호',
};

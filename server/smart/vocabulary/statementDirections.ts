import type { EntryType } from '@/core/records/fields';

import type { Vocabulary } from '../common/text';

/** Cell values that state a row's direction. `neutral` rows are neither income nor expense by the service's account. */
export const DIRECTION_FLAGS: Record<EntryType | 'neutral', Vocabulary> = {
  expense: {
    en: 'debit, dr, db, dbit, out, outgoing, outflow, money out, expense, withdrawal, sent, buy, market buy, limit buy',
    de: 'soll, ausgang, ausgabe, belastung',
    european: `débito, cargo, debe, egreso, gasto, salida, saída, despesa, sortie, dépense, addebito, uscita, dare, af,
      debet, ut, uttag, obciążenie, výdaj, terhelés, borç, χρέωση, расход, списание, дебет`,
    other: 'keluar, חובה, مدين, 支出, 支, 借, 借方, 出金, 支払, 支払い, 출금, 지출',
  },
  income: {
    en: 'credit, cr, crdt, in, incoming, inflow, money in, income, deposit, received, sell, market sell, limit sell',
    de: 'haben, eingang, einnahme, gutschrift',
    european: `crédito, abono, haber, ingreso, entrada, receita, entrée, recette, accredito, entrata, avere, bij, kredit,
      inn, insättning, uznanie, příjem, jóváírás, alacak, πίστωση, приход, доход, зачисление, пополнение, кредит`,
    other: 'masuk, זכות, دائن, 收入, 收, 贷, 贷方, 存入, 入金, 預入, 입금, 수입',
  },
  neutral: { en: 'neutral, memo', zh: '不计收支, 中性交易, 其他' },
};

/** One-character flags, as [expense, income]. "C" is credit beside "D", and cargo beside "A" (abono). */
export const DIRECTION_LETTER_PAIRS: readonly (readonly [string, string])[] = [
  ['D', 'C'],
  ['S', 'H'],
  ['D', 'K'],
  ['D', 'H'],
  ['-', '+'],
  ['C', 'A'],
  ['D', 'A'],
  ['W', 'D'],
  ['T', 'J'],
];

/** Abbreviations that stand before or after an amount, in lower case. */
export const AMOUNT_MARKERS: Record<EntryType, readonly string[]> = {
  expense: ['dr', 'db', 'd', 'od', 'debit', 's', 'af'],
  income: ['cr', 'c', 'credit', 'h', 'k', 'bij'],
};

/** Words of a description that suggest a direction without stating it. */
export const DIRECTION_HINTS: Record<EntryType, Vocabulary> = {
  expense: {
    en: `purchase*, withdraw*, atm, pos, fee, fees, charge, debit, card payment, bill payment, payment to, transfer to,
      paid to, sent, send, buy, bought, interest charge*, interest withheld, subscription, check, cheque, store, market,
      transfer out, cash out, tax, credit card, credit union, expense`,
    de: '*lastschrift, kartenzahlung, *auszahlung, *gebühr*, entgelt*, einkauf, sollzinsen',
    fr: 'achat, retrait, prélèvement, prlv, cotisation, frais, virement émis, envoi',
    european: `compra*, retiro, comisión, cargo, saque, tarifa, enviad*, acquisto, prelievo, betaalautomaat, incasso,
      *köp, varekjøp, zakup, opłata, покупка, оплата`,
    cjk: '消费, 消費, 取款, 转出, 手续费, 分期, 引落, 手数料, 支払, 결제, 출금',
  },
  income: {
    en: `deposit, direct dep, credit, income, received, transfer from, payment from,
      transfer in, top up, topup, cash in, sell, sold, tax refund, fee refund, purchase refund, purchase return`,
    de: '*gutschrift, gutschr, *einzahlung, zahlungseingang',
    fr: 'reçu, dépôt, versement, remise, avoir',
    european:
      'abono, ingreso, depósito, recibid*, recebid*, accredito, insättning, innbetaling, lön, wpłata, пополнение',
    cjk: '转入, 存入, 退货, 返现, 入金, 受取, 受け取, チャージ, 입금',
  },
};

/** On a card statement, the few rows whose sign differs from that of the charges have one of these words. */
export const CARD_CREDIT_WORDS: Vocabulary = {
  en: '*payment*, pymt, pmt, autopay, directpay, credit, trsf, adjustment',
  european: '*zahlung, ausgleich, paiement, règlement, pago, pagamento, *betaling, *betalning',
  cjk: '还款, 繳款, 返品, 취소',
};

/** Headings of a printed statement. `mixed` lists both directions; `excluded` lists no transactions of the period. */
export const SECTION_HEADINGS: Record<EntryType | 'mixed' | 'excluded', Vocabulary> = {
  expense: {
    en: `*withdrawals, *debits, *purchases, checks, checkspaid, cheques, fees, charges, subtractions, electronic payments,
      deductions, money out, payments out, cash advances, interest charged, outgoing, expenses`,
    european: `belastungen, ausgänge, retraits, paiements par carte, prélèvements, virements émis, chèques émis, achats,
      cargos, retiros, compras, débitos, saídas, despesas, addebiti, uscite`,
  },
  income: {
    en: 'deposits*, *credits, *additions, refunds, money in, payments in, payments received, incoming, income',
    european:
      'gutschriften, eingänge, dépôts, virements reçus, remises, abonos, depósitos, créditos, entradas, accrediti',
  },
  mixed: {
    en: '*transactions, *activity, transaction detail*, transaction history, payments',
    european: 'umsätze, buchungen, opérations, movimientos, lançamentos, movimenti',
  },
  excluded: {
    en: `daily balance*, dailybalance*, daily ending balance*, dailyendingbalance, daily ledger balance*, balance by date,
      summary of checks, scheduled payments, upcoming, reverted, declined transactions,
      interest charge calculation, instalment plan summary`,
    european: 'próximas faturas, saldos diarios, opérations à venir',
  },
};

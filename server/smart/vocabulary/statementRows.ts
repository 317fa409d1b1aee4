import type { Vocabulary } from '../common/text';

/** A row whose description begins with one of these reports a balance or a total, even when it has a date. */
export const BALANCE_PHRASES: Vocabulary = {
  en: `opening balance, closing balance, beginning balance, starting balance, start balance, end balance, ending balance,
    previous balance, previous statement balance, last month's balance, balance brought, balance carried, balance forward,
    brought forward, carried forward, balance b/f, balance c/f, balance as of, balance as at, balance from previous,
    available balance, current balance, statement balance, daily balance, final balance, initial balance, total balance,
    statement opening balance, statement closing balance, new balance total, outstanding balance, account balance,
    total debits, total credits, total deposits, total withdrawals, total amount, total for the, daily total`,
  de: 'kontostand, alter kontostand, neuer kontostand, alter saldo, neuer saldo, anfangssaldo, endsaldo, schlusssaldo, saldovortrag',
  fr: 'ancien solde, nouveau solde, solde précédent, solde initial, solde final, solde au, solde créditeur, solde débiteur, solde d’ouverture, solde de clôture',
  es: 'saldo anterior, saldo inicial, saldo final, saldo actual, saldo disponible, saldo total',
  pt: 'total de entradas, total de saídas, saldo do dia, saldo atual, saldo em, saldo disponível',
  it: 'saldo iniziale, saldo contabile, saldo precedente',
  nl: 'beginsaldo, eindsaldo, vorig saldo, nieuw saldo, oud saldo',
  nordic: 'ingående saldo, utgående saldo, inngående saldo, alkusaldo, loppusaldo',
  baltic: 'algsaldo, lõppsaldo, sākuma atlikums, beigu atlikums, likutis pradžiai, likutis pabaigai',
  slavic:
    'saldo początkowe, saldo końcowe, počáteční zůstatek, konečný zůstatek, входящий остаток, исходящий остаток, остаток на',
  other: 'sold initial, sold final, saldo awal, saldo akhir, số dư, ยอดยกมา, الرصيد, رصيد',
  cjk: '期初余额, 期末余额, 上期余额, 承前, 承上, 上期結, 繰越, 前月繰越, 前頁繰越, 이월',
};

/** These report a balance only as the whole description, because a merchant's name can begin with one. */
export const BALANCE_WORDS: Vocabulary = {
  turnover: 'turnover, käive, apgrozījums, apyvarta, grand total, page total',
  all: 'balance, b/f, c/f, saldo, solde, übertrag, devir, subtotal, totals, summe, 余额, 残高, 合计, 合計, 小計, 합계',
};

/** A row without a date that has one of these is a total. */
export const TOTAL_WORDS: Vocabulary = {
  en: 'total*, subtotal*, *balance, sum, summary',
  european: `*summe, gesamt*, *saldo, übertrag, totaux, solde, suma, totaal, summa, yhteensä, razem, łącznie, celkem,
    összesen, toplam, σύνολο, итого, всего, оборот*`,
  other: 'jumlah, tổng, รวม, *مجموع, 合计, 总计, 小计, 合計, 小計, 余额, 残高, 합계, 소계',
};

/** Unlike a single word, these are not part of a name wherever they stand. */
export const TOTAL_PHRASES: Vocabulary = {
  en: 'amount due, minimum payment, credit limit, year to date, ytd, this period',
};

/** Statuses of a transaction that moved no money. */
export const DECLINED_STATUSES: Vocabulary = {
  en: 'declined, denied, failed, failure, unsuccessful, rejected, cancelled, canceled, reverted, void, voided, expired',
  de: 'abgelehnt, storniert, fehlgeschlagen, abgebrochen',
  european: `refusé*, annulé*, rejeté*, échoué*, échec, rechazad*, cancelad*, anulad*, fallid*, recusad*, rifiutat*,
    annullat*, geweigerd, geannuleerd, mislukt, odrzucon*, anulowan*, iptal, отклонен*, отменен*`,
  nordic: 'slettet, afvist, avvist, annulleret, makulerad, nekad, hylätty, peruttu',
  cjk: '交易关闭, 已关闭, 失败, 已取消, 已撤销, 失敗, キャンセル, 실패, 거절',
};

/** Date headings of a payment app's list. The index is the number of days before today. */
export const RELATIVE_DAY_HEADINGS: readonly Vocabulary[] = [
  { all: "today, heute, aujourd'hui, hoy, hoje, oggi, vandaag, idag, dzisiaj, сегодня, 今天, 今日, 오늘" },
  { all: 'yesterday, gestern, hier, ayer, ontem, ieri, gisteren, igår, wczoraj, вчера, 昨天, 昨日, 어제' },
];

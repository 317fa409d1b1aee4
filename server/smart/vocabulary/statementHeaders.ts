import type { Vocabulary } from '../common/text';

export const DATE_HEADERS: Vocabulary = {
  en: 'date, dates, dt, datetime, timestamp, created, posted, day, transactiondate, valuedate, postdate, bookingdate',
  european:
    '*datum*, buchungstag, buchung, bu tag, wertstellung, horodatage, fecha, data, *dato, *dag, *päivä*, tarih*, ημερομηνία, kuupäev, дата',
  other: 'tanggal, tgl, tarikh, ngày, วันที่, תאריך, *تاريخ, दिनांक',
  cjk: '日, 时间, 時間, 일자, 일시, 날짜, 거래일, 이용일',
};

/** The day of the purchase, which the user remembers better than the day on which the bank posted it. */
export const TRANSACTION_DATE_HEADERS: Vocabulary = {
  en: 'trans*, tran, txn, purchase, started',
  european: 'beleg*, opération, operación, operazione, operacji, операции',
  cjk: '交易, 取引, 利用, 거래, 이용',
};

export const VALUE_DATE_HEADERS: Vocabulary = {
  en: 'value, valuedate, settle*, cleared, clearing, due, statement, interest, available, updated',
  european: 'wert*, valuta*, valeur, valor, rente*, arvopäivä, waluty',
  cjk: '起息, 修改, 支払',
};

export const DATE_PART_HEADERS: Record<'year' | 'month' | 'day', Vocabulary> = {
  year: { all: 'year, jahr, année, año, 年, 操作日 年, 년' },
  month: { all: 'month, monat, mois, mes, 月, 操作日 月, 월' },
  day: { all: 'day, tag, jour, día, 日, 操作日 日, 일' },
};

export type TextColumnRole =
  'payee' | 'payer' | 'name' | 'description' | 'memo' | 'direction' | 'type' | 'status' | 'other';

export const TEXT_HEADERS: Record<TextColumnRole, Vocabulary> = {
  payee: {
    en: 'to, recipient, beneficiary, creditor name, target name, beneficiary name',
    european:
      '*empfänger*, bénéficiaire, beneficiario, destinatario, mottagare, mottaker, modtager, odbiorca, получатель',
  },
  payer: {
    en: 'from, payer, sender, debtor name, source name',
    european: 'zahlungspflichtige*, auftraggeber, ordenante, avsändare, avsender, afsender, nadawca, плательщик',
  },
  name: {
    en: 'payee, merchant, merchant name, name, counterparty, counter party, sender receiver, vendor, partner',
    de: `auftraggeber empfänger, empfänger auftraggeber, auftraggeber begünstigter,
      begünstigter auftraggeber, beguenstigter zahlungspflichtiger`,
    european: `begünstigter zahlungspflichtiger, händler, commerçant, tiers, nom, comercio, establecimiento, nombre,
      estabelecimento, esercente, naam, namn, navn, saaja, nadawca odbiorca, kontrahent*, název protiúčtu, контрагент`,
    cjk: '交易对方, 对方户名, 商户名称, 交易场所, 店名, 利用先, 取引先, 가맹점, 거래처, 받는분',
  },
  description: {
    en: '*description*, desc, details, detail, narrative, narration, particulars, title',
    de: 'verwendungszweck, beschreibung, text, umsatztext, erläuterung',
    european: `libellé*, intitulé, concepto, descripción, detalle*, detalle movimiento, glosa, descrizione, descrição, histórico, lançamento*,
      omschrijving*, beskrivning, beskrivelse, tekst, forklaring, specifikation, rubrik, selite, opis, tytuł, popis,
      descriere, detalii, közlemény, açıklama, περιγραφή, описание, назначение, опис, деталі`,
    other: 'keterangan, uraian, nội dung, mô tả, diễn giải, รายละเอียด, תיאור, פרטים, *وصف, *بيان, *تفاصيل',
    cjk: '摘要, 内容, 入出金内容, 入出金先内容, 商品, 说明, 說明, 描述, 详情, 标题, 적요, 내용',
  },
  memo: {
    en: 'memo, note, notes, remark*, reference, comment*, message, purpose, reason',
    european: 'buchungstext, notiz, communication, motif, causale, mededeling*, viesti, zpráva, poznámka',
    cjk: '备注, 備註, 附言, メモ, 備考, 메모',
  },
  direction: {
    en: 'direction, dr cr, cr dr, debit credit, credit debit, d c, c d, dc, in out, sign, indicator, balance impact',
    european: `soll haben, s h, af bij, sens, signo, segno, natureza, deb cred, d k, auswirkung auf guthaben,
      impact sur le solde, repercusiones en el saldo, impatto sul saldo, effect op saldo`,
    cjk: '收 支, 收支, 借贷, 借 贷, 入払, 入出金, 구분',
  },
  type: {
    en: 'type, action, activity, category',
    european: `umsatzart, umsatztyp, buchungsart, vorgang, typ, kategorie, nature, catégorie, tipo, categoría,
      mutatiesoort, tapahtumalaji, тип, категория`,
    cjk: '类型, 分类, 種別, 区分, 유형',
  },
  status: {
    en: 'status, state, result',
    european: 'statut, état, estado, stato, situação, stav, durum, статус',
    cjk: '状态, 狀態, 状態, ステータス, 상태',
  },
  other: {
    en: `account, account name, account type, card type, card name, cardholder, cardholder name, card member, member name,
      bank name, method, funding, address, city, city state, country, product, merchant category, merchant id,
      merchant city, merchant state, merchant country, time zone, timezone`,
    european:
      'kontoname, kontotyp, auftraggeberkonto, kartentyp, zeitzone, type de compte, tipo de cuenta, tipo de tarjeta',
    cjk: '方式, 账号',
  },
};

/** These head a description only when no other word gives the role, as "type" does in "Transaction type". */
export const GENERIC_DESCRIPTION_HEADERS: Vocabulary = {
  all: 'transaction, transactions, opération*, movimiento*, operazione, transactie',
};

/** Words of a header or a title that mark a card statement, whose charges are often positive. */
export const CARD_HEADERS: Vocabulary = {
  en: 'card, cardholder, cardmember, merchant, purchased by',
  european: 'karte, kartennummer, carte, tarjeta, cartão, parcela, estabelecimento, kortnummer',
  other: 'בית עסק, בית העסק, 卡号, 末四位, 利用店, 利用日, 利用金額, 利用先, 가맹점, 이용금액',
};

/** Words of a header that mark a bank account's statement, whose positive amounts are income. */
export const ACCOUNT_HEADERS: Vocabulary = {
  en: 'iban, bic, counterparty, counter party, sort code, check number, cheque number',
  european: 'blz, mandatsreferenz, gegenkonto, tegenrekening, contrepartie, protiúčet, tilinumero',
};

export const CARD_TITLES: Vocabulary = {
  en: 'credit card, card statement, credit limit, credit line, minimum payment, minimum due, payment due date',
  european: `kreditkarte*, carte de crédit, paiement minimum, tarjeta de crédito, pago mínimo, cartão de crédito, fatura,
    carta di credito, creditcard, kreditkort, kredittkort`,
  cjk: '信用卡账单, 信用额度, 最低还款, カード, 신용카드',
};

export const CURRENCY_LABELS: Vocabulary = {
  en: 'currency, ccy, amounts in',
  european: '*währung, devise, monnaie, moneda, divisa, moeda, valuta, munt*, waluta, měna, para birimi, валюта',
  other: 'mata uang, *عملة, 币种, 货币, 幣別, 通貨, 통화',
};

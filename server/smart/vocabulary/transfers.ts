import type { Vocabulary } from '../common/text';

/** How a card statement describes the payment of its own bill. */
export const CARD_REPAYMENT_KEYWORDS: Vocabulary = {
  en: `payment thank you, payment thankyou, payment received thank*, thank you for your payment, autopay payment,
    automatic payment thank*, direct debit received`,
  de: 'zahlung erhalten, überweisung erhalten, ausgleich kreditkarte*, lastschrifteinzug kreditkarte',
  es: 'su pago gracias, gracias por su pago',
  fr: 'paiement merci, paiement reçu merci, prélèvement automatique enregistré',
  pt: 'pagamento recebido, pagamento de fatura, pagamento da fatura, pagamento fatura',
  nl: 'bedankt voor uw betaling',
  zh: '信用卡还款, 自动还款',
};

/** Card-bill payments and transfers between one person's accounts. A plain "transfer" can be to anyone. */
export const TRANSFER_KEYWORDS: Vocabulary = {
  en: `credit card payment, credit card bill, credit card pmt, card autopay, credit crd, card bill, cc payment,
    payment to credit card, card repayment, own account, own accounts, internal transfer, between accounts,
    self transfer, to savings, from savings, to checking, from checking, transfer to sav, transfer from sav,
    transfer to chk, transfer from chk, to chequing, from chequing, pot transfer, balance transfer`,
  de: 'umbuchung, eigenübertrag, kontoübertrag, eigenes konto, kreditkartenabrechnung',
  es: 'traspaso, entre cuentas, cuenta propia, cuentas propias, pago tarjeta de crédito, liquidación tarjeta',
  fr: 'virement interne, compte à compte, vers livret',
  it: 'giroconto, saldo carta di credito',
  pt: 'entre contas, mesma titularidade',
  nl: 'eigen rekening, spaarrekening',
  sv: 'egen överföring, egna konton',
  nb: 'egne kontoer',
  pl: 'przelew własny, spłata karty',
  tr: 'virman, kredi kartı ödemesi',
  ru: 'между своими, между счетами',
  ja: 'カード引落, カード引き落とし, 定期預金へ',
  zh: '本人账户, 零钱提现, 零钱充值, 余额提现',
  ko: '카드대금, 본인계좌',
};

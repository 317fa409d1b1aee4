import { describe, expect, it } from 'vitest';

import { readAmounts, readDays, readPaste } from './readPaste';

it('reads every field of a clear alert without a warning', () => {
  expect(readPaste('Your card 7031 was charged $18.40 at Harbor Bakery on Jun 12, 2026 at 8:05 AM.')).toEqual({
    drafts: [
      {
        type: 'expense',
        amountMinor: 1840,
        currency: 'USD',
        occurredAt: '2026-06-12T08:05:00-04:00',
        merchant: 'Harbor Bakery',
        confidence: 0.95,
        warnings: [],
        categoryKey: 'food',
        isTransfer: false,
      },
    ],
    skipped: [],
  });
});

describe('amount', () => {
  it.each([
    ['a balance before it', 'Bal $950.10 after a purchase of $18.40 at Kiosk'],
    ['a balance labeled after its number', 'Acct 7031 has a $950.10 balance. Withdrawal: $18.40'],
    ['a limit', 'Alert limit of $10.00 reached. Card 7031 was used for $18.40'],
    ['the threshold of the alert', 'Withdrawal over $10.00. $18.40 was withdrawn from acct 7031'],
    ['a running total', "$18.40 at Kiosk\nYou've spent $52.00 today"],
    ['a keyword in the name of a shop', 'Card 7031 was used at Balance Yoga for $18.40'],
    ['a fee', 'Fee $0.50. $18.40 sent to Noor Aziz from acct 7031'],
    ['a total that includes a fee', 'Acct 7031 debited $18.40. Fee $0.50, total $18.90'],
    ['a card number before the currency', 'Purchase card 7031 USD 18.40 Kiosk'],
    ['a reference number', 'Ref 552190. Transaction 88213 of $18.40 approved'],
    ['a date directly after it', 'Acct 7031 debited $18.40,12-06-2026'],
    ['a conversion', 'Purchase of 18.40 USD (16.90 EUR) on card 7031'],
    ['the price of the message', 'USD0.00 Card 7031 charged USD18.40 at Kiosk'],
    ['a phone number, without a currency', 'A/c X7031 debited by 18.4 for Kiosk. Call 18005550100'],
  ])('ignores %s', (_, text) => {
    expect(readAmounts(text)).toEqual([-1840]);
  });

  it.each([
    ['Rs.1,25,000.50 debited from a/c XX7031', 'INR', 12_500_050],
    ['Card 7031 charged KWD 4.250 at Kiosk', 'KWD', 4250],
    ['Pembelian Rp48.000 kartu 7031 berhasil', 'IDR', 4_800_000],
    ['Карта *7031 Покупка 1 480,5 RUB', 'RUB', 148_050],
    ['Card 7031 charged $9.10 AUD at Kiosk', 'AUD', 910],
    ['شراء بمبلغ ٧٥ SAR بطاقة 7031', 'SAR', 7500],
  ])('reads the currency and the digits of "%s"', (text, currency, amountMinor) => {
    expect(readPaste(text).drafts).toMatchObject([{ currency, amountMinor }]);
  });

  it('takes a fee that is the only transaction', () => {
    expect(readAmounts('We charged acct 7031 a monthly fee of $6.00. Balance $80.00')).toEqual([-600]);
  });
});

describe('direction', () => {
  it.each([
    'Acct 7031 debited $25.00 and acct 9922 credited',
    'Noor has received $25.00 from your account 7031',
    'We have received your payment of $25.00',
    "$25.00 credited to Noor's account 9922",
    '$25.00 spent on credit card 7031',
    'Amt: $25.00 DR\nAcct: **7031\nBal: $90.00 CR',
    'Acct 7031: -25.00 USD, Kiosk',
    'Ihre Karte 7031 wurde mit 25,00 € belastet',
    '尾号7031账户支出25.00美元，余额90.00美元',
  ])('reads "%s" as an expense', (text) => {
    expect(readAmounts(text)).toEqual([-2500]);
  });

  it.each([
    'Noor sent you $25.00. Ref 552190',
    'Noor transferred $25.00 to your account 7031',
    'Your purchase of $25.00 at Kiosk was refunded',
    'Payment of $25.00 failed and has been reversed',
    'Amt: $25.00 CR\nAcct: **7031\nBal: $90.00',
    'Credit\nDesc: purchase of paint\nAmt: $25.00\nAcct: **7031',
    '$25.00 credited to Harbor Bank acct 7031',
    'Interest $25.00 paid on acct 7031',
    'Recibiste una transferencia de $25.00 en la cuenta 7031',
    'Virement reçu : 25,00 € sur le compte 7031',
    '口座7031に25.00 USDの入金がありました',
  ])('reads "%s" as income', (text) => {
    expect(readAmounts(text)).toEqual([2500]);
  });
});

it("marks a transfer to the user's own account", () => {
  expect(readPaste('You moved $25.00 to your savings account').drafts).toMatchObject([
    { type: 'expense', isTransfer: true },
  ]);
});

describe('date', () => {
  it.each([
    ['en-US', 'USD', '03/04/26', '2026-03-04'],
    ['en-GB', 'GBP', '03/04/26', '2026-04-03'],
    ['en-US', 'INR', '03/04/26', '2026-04-03'],
    ['ja-JP', 'JPY', '26/03/04', '2026-03-04'],
    ['en-US', 'USD', '12/30', '2025-12-30'],
  ])('with %s and %s, reads %s as %s', (locale, currency, date, expectedDay) => {
    expect(readDays(`Card 7031 charged USD 5.00 on ${date}`, { locale, currency })).toEqual([expectedDay]);
  });

  it('prefers the reading that is not in the future', () => {
    expect(readDays('Card 7031 charged $5.00 on 11/06/2026')).toEqual(['2026-06-11']);
  });

  it('prefers the day of the transaction to the period that it covers', () => {
    expect(readDays('$5.00 for 2026-05-01 to 2026-05-31 credited on 2026-06-02')).toEqual(['2026-06-02']);
  });

  it('reads a date with colons', () => {
    expect(readDays('Acct 7031 debited $5.00 (2026:06:02 09:15:00)')).toEqual(['2026-06-02']);
  });

  it('ignores a due date', () => {
    expect(readDays('Card 7031 charged $5.00. Bill due on Jun 2, 2026')).toEqual(['2026-06-17']);
  });
});

describe('merchant', () => {
  it.each([
    ['$5.00 sent to Noor Aziz on 2026-06-01. Ref 552190', 'Noor Aziz'],
    ['$5.00 credited to acct 7031 from Lumen Ltd', 'Lumen Ltd'],
    ['Payly: Noor Aziz sent you $5.00 for tea. Ref 552190', 'Noor Aziz'],
    ['Card 7031 charged $5.00 at HOUSE OF TEA. Bal $9.00', 'HOUSE OF TEA'],
    ['Purchase\nCard **7031\nUSD 5.00\nNORTH KIOSK\nBal USD 9.00', 'NORTH KIOSK'],
    ['Acct 7031 debited $5.00. Call 5550100 to report fraud', ''],
    ['Acct 7031 debited $5.00. Open the app to manage alerts', ''],
    ['QX7B12KD Confirmed. $5.00 withdrawn', ''],
    ['Sara Aziz sent you $5.00. Ref 552190', 'Sara Aziz'],
  ])('of "%s" is "%s"', (text, merchant) => {
    expect(readPaste(text).drafts).toMatchObject([{ merchant }]);
  });
});

describe('skipped messages', () => {
  it.each([
    ['verificationCode', '550912 is the OTP for your purchase of $25.00 at Kiosk'],
    ['verificationCode', 'Purchase of $25.00 at Kiosk. Enter code 550912'],
    ['declined', 'Your purchase of $25.00 at Kiosk was declined'],
    [
      'declined',
      'Compra rechazada por fondos insuficientes en su tarjeta\nCompra por $25.00 en Kiosco con la tarjeta 7031',
    ],
    ['reminder', '$25.00 will be charged to card 7031 on Jun 20'],
    ['reminder', 'Noor requests $25.00 for dinner'],
    ['reminder', 'You received a payment request for $25.00'],
    ['reminder', 'Card 7031. Minimum due: $25.00'],
    ['advertisement', 'Get $25.00 credited when you refer a friend'],
    ['summary', 'Weekly recap: you spent $250.00 in 9 shops'],
    ['summary', 'The balance of acct 7031 is $25.00'],
    ['summary', 'The limit of card 7031 changed from $500 to $900'],
    ['zeroAmount', 'Card 7031 charged $0.00 at Kiosk'],
    ['amountTooLarge', 'Card 7031 charged $100,000,000.00 at Kiosk'],
    ['missingAmount', 'Your new card is on its way'],
  ])('gives the reason %s for "%s"', (reason, text) => {
    expect(readPaste(text)).toEqual({ drafts: [], skipped: [{ text: text.replace('\n', ' '), reason }] });
  });

  it.each([
    'Purchase of $25.00 on card 7031. We never ask for your OTP.',
    'Card 7031 charged $25.00. Get up to 5% back, apply now!',
    'Purchase of $25.00 at Best Offer Tools',
    'The installment of $25.00 due on Jun 15 has been debited',
  ])('keeps the transaction in "%s"', (text) => {
    expect(readAmounts(text)).toEqual([-2500]);
  });
});

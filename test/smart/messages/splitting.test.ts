import { describe, expect, it } from 'vitest';

import { readAmounts, readPaste } from './readPaste';

const PURCHASE = 'Card 7031 was charged $18.40 at Harbor Bakery. Balance $950.10';
const DEPOSIT = 'Acct 7031 was credited with $600.00 from Lumen Ltd. Balance $1,550.10';
const CODE = 'Your verification code is 550912.';
const FIELD_ALERT = 'Debit\nAmt: $7.00\nAcct: **7031\nBal: $943.10';
const ORDER = `Hi Noor,

Here is your receipt from Paper Lane

Notebook $12.00

2 x Pen $6.00

Subtotal $18.00
Shipping $4.00
Total (incl. tax) $23.50

Visa ending 7031 $23.50

Get $10 off your next order

Paper Lane, 48 Mill Road, Dayton 45402`;

describe('several messages', () => {
  it.each([
    ['blank lines', '\n\n'],
    ['line breaks', '\n'],
    ['Windows line breaks', '\r\n'],
  ])('splits at %s', (_, separator) => {
    expect(readAmounts([PURCHASE, CODE, DEPOSIT, 'tea 2'].join(separator))).toEqual([-1840, 60_000, -200]);
  });

  it('lists the skipped message between two alerts', () => {
    expect(readPaste([PURCHASE, CODE, DEPOSIT].join('\n')).skipped).toEqual([
      { text: CODE, reason: 'verificationCode' },
    ]);
  });

  it('keeps a purchase after the code for its amount', () => {
    expect(readAmounts(`550912 is the OTP for your purchase of $18.40\n\n${PURCHASE}`)).toEqual([-1840]);
  });

  it('keeps two equal alerts', () => {
    expect(readAmounts(`${PURCHASE}\n\n${PURCHASE}`)).toEqual([-1840, -1840]);
  });

  it('splits multi-line alerts where their first line repeats', () => {
    expect(readAmounts(`${FIELD_ALERT}\n${FIELD_ALERT}`)).toEqual([-700, -700]);
  });

  it('splits different multi-line alerts at the second title', () => {
    expect(readAmounts(`${FIELD_ALERT}\nIncoming transfer\nAcct: **7031\nAmt: $90.00`)).toEqual([-700, 9000]);
  });

  it('keeps a note below a multi-line alert', () => {
    expect(readAmounts(`${FIELD_ALERT}\ntea 2`)).toEqual([-700, -200]);
  });

  it('keeps a note below a balance notice', () => {
    expect(readAmounts('The balance of your account 7031 is now $943.10.\ntea 2')).toEqual([-200]);
  });

  it('keeps a multi-line alert above a code', () => {
    expect(readAmounts(`${FIELD_ALERT}\n${CODE}`)).toEqual([-700]);
  });

  it('keeps an alert before an order and a note after it', () => {
    expect(readAmounts([PURCHASE, ORDER, 'tea 2'].join('\n\n'))).toEqual([-1840, -2350, -200]);
  });
});

describe('messages without a blank line between them', () => {
  it.each([
    ['an alert and an order', `${DEPOSIT}\n${ORDER}`, [60000, -2350]],
    ['two signed amounts', '-$4.00 Kiosk\nBal $96.00\n-$6.00 Bakery\nBal $90.00', [-400, -600]],
    ['a list with a total and an alert', `Bus 3\nSoup 8\nTotal 11\n${PURCHASE}`, [-300, -800, -1840]],
  ])('splits %s', (_, text, expectedAmounts) => {
    expect(readAmounts(text)).toEqual(expectedAmounts);
  });

  it('lists a second alert on the same line as skipped', () => {
    expect(readPaste(`${PURCHASE}. ${DEPOSIT}`).skipped).toEqual([
      { text: 'Acct 7031 was credited with $600.00 from Lumen Ltd.', reason: 'extraAmount' },
    ]);
  });

  it('lists a note that is read as part of an alert as skipped', () => {
    expect(readPaste('$9.00 with Visa *7031\nRent 850').skipped).toEqual([{ text: 'Rent 850', reason: 'extraAmount' }]);
  });

  it('does not list a conversion, a fee or a balance as skipped', () => {
    expect(readPaste('Card 7031 charged EUR 10.00 ($11.20). Fee $0.30. Bal $90.00').skipped).toEqual([]);
  });
});

describe('one message of several paragraphs', () => {
  it('takes only the total of an order', () => {
    expect(readPaste(ORDER)).toMatchObject({
      drafts: [{ amountMinor: 2350, merchant: 'Paper Lane', warnings: [] }],
      skipped: [],
    });
  });

  it('takes only the total of a list below a greeting', () => {
    expect(readAmounts('Hello Noor,\n\nNotebook $12.00\nPen $3.00\nTotal $15.00')).toEqual([-1500]);
  });

  it('reads a total below its label', () => {
    expect(readAmounts('Subtotal\n$18.00\n\nTax\n$1.50\n\nTotal\n$19.50')).toEqual([-1950]);
  });

  it('reads a total above its items', () => {
    expect(readAmounts('Total $19.50\n\nFare $18.00\n\nSubtotal $18.00\nTip $1.50')).toEqual([-1950]);
  });

  it('counts an amount once when an e-mail repeats it', () => {
    expect(readAmounts('Hello Noor,\n\nYou sent $30.00 to Ivo\n\nAmount: $30.00\nRef 552190')).toEqual([-3000]);
  });

  it('takes the charge to the card when a receipt has no total', () => {
    expect(readAmounts('Thanks for riding\n\nFare $18.00\nToll $1.50\n\nVisa *7031 $19.50')).toEqual([-1950]);
  });

  it('joins fields that blank lines separate', () => {
    expect(readAmounts(FIELD_ALERT.replace('Debit', 'Credit').replaceAll('\n', '\n\n'))).toEqual([700]);
  });
});

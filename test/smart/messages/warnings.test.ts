import { expect, it } from 'vitest';

import { readPaste } from './readPaste';

it.each([
  ['type', 'Acct 7031 USD 25.00 Ref 552190'],
  ['type', 'We have now moved $25.00 between the two places that you chose'],
  ['type', '$25.00 credited to Noor Aziz on Jun 12'],
  ['type', 'Your garden box, $25.00'],
  ['amount', 'Card 7031: $25.00, $31.00'],
  ['date', 'Card 7031 charged $25.00 on Dec 24, 2026'],
  ['date', 'Card 7031 charged $25.00 on Jun 24'],
  ['date', 'Card 7031 charged $25.00 on 1405/03/20'],
  ['date', 'Card 7031 charged EUR 25.00 on 03/04/2026'],
  ['amount', 'tickets 8 each'],
  ['currency', 'Card 7031 charged 250 kr at Kiosk'],
])('names a guessed %s', (warning, text) => {
  expect(readPaste(text).drafts).toMatchObject([{ warnings: [warning], confidence: 0.6 }]);
});

it.each([
  ['an unknown verb', 'The $25.00 payment at Kiosk was halted'],
  ['several unknown words', 'Payment of $25.00 at Kiosk awaits manual review'],
  ['a negation', 'The payment of $25.00 at Kiosk has not yet completed'],
  ['a question', 'Recognize a purchase of $25.00 at Kiosk?'],
  ['a number like a code', 'Type 550912 for the purchase of $25.00'],
  ['an offer without details', '$25.00 credited in minutes. Apply now'],
])('warns of %s, because the payment may not have been made', (_, text) => {
  expect(readPaste(text).drafts).toMatchObject([{ warnings: ['payment'] }]);
});

it.each([
  ['a credit to a phone number', '$25.00 has been credited to 15550100200 NOOR AZIZ'],
  ['a receipt without a sender', 'Payment of $25.00 received. Ref 552190'],
  ['words of both directions', 'We paid $2.50 in interest on acct 7031'],
  ['a verb in a later sentence', 'Acct 7031: $25.00. You earned 50 points'],
  ['a payer other than the user', 'Noor Aziz sent $25.00'],
  ['an unknown verb with the user as object', 'noor wired me 25'],
  ['a notification of unknown words', 'Payly: Noor beamed $25.00'],
])('warns of %s, because the direction is unclear', (_, text) => {
  expect(readPaste(text).drafts).toMatchObject([{ warnings: ['type'] }]);
});

it.each([
  ['expense', 'Purchase of $25.00 at Kiosk on card 7031. Not you? Call 5550100'],
  ['expense', '$25.00 with Visa *7031'],
  ['expense', 'Lunch $25.00 at Harbor Bakery'],
  ['expense', 'Dinner $25.00 with Noor and Ivo'],
  ['income', '$25.00 paid to Current a/c 7031'],
  ['income', 'Noor Aziz sana 25,00 TL gönderdi'],
])('reads an %s without a warning from "%s"', (type, text) => {
  expect(readPaste(text).drafts).toMatchObject([{ type, warnings: [] }]);
});

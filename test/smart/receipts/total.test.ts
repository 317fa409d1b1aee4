import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CONFIDENCE_THRESHOLD, parseResultSchema } from '@/core/api/smart';

import { readPrintedLines } from './readPrintedLines';

/** `body` has the lines below the receipt's header, separated by semicolons. */
function readBody(body: string, currency = 'USD', confidence?: number) {
  return readPrintedLines(['Maple Corner', '2027-01-05 12:41', ...body.split('; ')], { currency }, confidence);
}

describe('the total of a receipt', () => {
  it.each([
    ['the subtotal and the tax', 'Soup|8.00; Salad|12.00; Subtotal|20.00; Tax|1.60; Total|21.60'],
    ['the cash and the change', 'Total|21.60; Cash|50.00; Change|28.40'],
    ['a "total paid" that includes the change', 'Total|21.60; Total paid|50.00; Change due|28.40'],
    ['change labelled as a balance', 'Total|21.60; Cash|50.00; Balance|28.40'],
    ['suggested tips', 'Total|21.60; 15% tip 3.24|Total 24.84; 18% tip 3.89|Total 25.49; 20% tip 4.32|Total 25.92'],
    ['suggested tips in columns', 'Total|21.60; Rate|15%|18%|20%; Tip|3.24|3.89|4.32; Total|24.84|25.49|25.92'],
    ['one suggested tip', 'Amount due|21.60; Add 18% tip 3.60 Total 25.20'],
    ['a payment of twice the total', 'Rice|21.60; Total|21.60; Payment|43.20; Change|21.60'],
    ['cash back', 'Rice|21.60; Total|21.60; Cash back|40.00; Debit|61.60'],
    ['the total before a paid tip', 'Subtotal|17.00; Tax|1.00; Total|18.00; Visa|18.00; Tip|3.60; Total|21.60'],
    ['the total before rounding', 'Pens|21.62; Total|21.62; Rounding|0.02; Total|21.60'],
    ['the total before a discount', 'Shirt|14.00; Cap|10.00; Total|24.00; Discount 10%|-2.40; Amount due|21.60'],
    ['the total of a tax table', 'Total incl. VAT|21.60; Rate|Net|VAT; 20%|18.00|3.60; Total|18.00|3.60'],
    ['the tax payable', 'Total excl. GST|20.00; GST payable|1.60; Total incl. GST|21.60'],
    ['the savings and the points', 'Total|21.60; Debit|21.60; Total savings|35.10; Total points|410.00'],
    ['the parts of a split payment', 'Subtotal|20.00; Tax|1.60; Total|21.60; Gift card|-10.00; Visa|11.60'],
    ['a balance of zero', 'Subtotal|20.00; Tax|1.60; Total|21.60; Paid|21.60; Balance due|0.00'],
    ['the number of items', 'Socks|3|7.20|21.60; Total items|3; Total|21.60'],
    ['a volume of fuel', 'Gallons|6.173; Price/gal|$3.499; Fuel total|$21.60; Credit|$21.60'],
  ])('is not confused with %s', (_, body) => {
    expect(readBody(body)).toMatchObject({ type: 'expense', amountMinor: 2160, warnings: [] });
  });

  it.each([
    ['Spanish', 'EUR', 'Base imponible|10,00; IVA 21%|2,10; Total a pagar|12,10; Efectivo|20,00; Cambio|7,90', 1210],
    ['German', 'EUR', 'Summe EUR|1.190,00; Gegeben Bar|1.200,00; Rückgeld|10,00; MwSt 19%|190,00', 119_000],
    ['French', 'EUR', 'Total HT|1 000,00 €; TVA 20 %|200,00 €; Total TTC|1 200,00 €', 120_000],
    ['Italian', 'EUR', 'Totale complessivo|8,80; di cui IVA|0,80; Contanti|10,00; Resto|1,20', 880],
    ['Dutch', 'EUR', 'Subtotaal|15,00; Korting|2,50; Te betalen|12,50; Pinnen|12,50', 1250],
    ['Portuguese', 'BRL', 'Qtd. total de itens|2; Valor total R$|37,40; Dinheiro|50,00; Troco|12,60', 3740],
    ['Malay', 'MYR', 'Jumlah kecil|14.32; Pembundaran|-0.02; Jumlah|RM14.30; Tunai|20.00; Baki|5.70', 1430],
    ['Japanese', 'JPY', '小計|¥1,200; 消費税|¥120; 合計|¥1,320; お預り|¥2,000; お釣り|¥680', 1320],
    ['Chinese', 'CNY', '合计|58.00; 优惠|-8.00; 实付|50.00', 5000],
    ['whole rupiah', 'IDR', 'Subtotal|50.000; Tax|5.000; Total|Rp 55.000', 5_500_000],
    ['three decimals', 'BHD', 'Subtotal|1.500; VAT|0.150; Total|1.650', 1650],
  ])('is read in %s', (_, currency, body, amountMinor) => {
    expect(readBody(body, currency)).toMatchObject({ amountMinor, currency, warnings: [] });
  });

  it.each([
    ['a digit in the label', 'T0TA1|21.60'],
    ['a wrong letter in the label', 'Totai|21.60'],
    ['a letter in the amount', 'Total|21.6O'],
    ['a space in the amount', 'Total|21. 60'],
    ['a missing decimal point', 'Subtotal|20.00; Tax|1.60; Total|2160'],
    ['a currency symbol read as a digit', 'Subtotal|$20.00; Tax|$1.60; Total|521.60'],
    ['an amount below its label', 'Total; $21.60'],
    ['an illegible label', 'Subtotal|20.00; Tax|1.60; Xqzw|21.60; Visa|21.60'],
  ])('is recovered from %s', (_, body) => {
    expect(readBody(body)).toMatchObject({ amountMinor: 2160, warnings: [] });
  });

  it.each([
    ['the subtotal and the tax contradict it', 'Subtotal|20.00; Tax|1.60; Total|27.60', 2760],
    ['it is computed from the subtotal', 'Subtotal|20.00; Tax|1.60', 2160],
    ['it is computed from the change', 'Cash|50.00; Change|28.40', 2160],
    ['a tip can be added by hand', 'Total|21.60; Visa|21.60; Tip|____; Total|____', 2160],
    ['an item costs more', 'Lamp|45.00; Total|21.60', 2160],
  ])('has a warning when %s', (_, body, amountMinor) => {
    const draft = readBody(body);

    expect(draft).toMatchObject({ amountMinor, warnings: ['amount'] });
    expect(draft.confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it('has a warning when it is faint and nothing confirms it', () => {
    expect(readBody('Total|21.60', 'USD', 0.85).warnings).toEqual(['amount']);
  });

  it('has no warning when it is faint and the items add up to it', () => {
    expect(readBody('Soup|9.60; Salad|12.00; Total|21.60', 'USD', 0.85).warnings).toEqual([]);
  });

  it('has a warning when it is repeated, but faint each time', () => {
    expect(readBody('Total|3319.00; Paid|3319.00', 'INR', 0.6).warnings).toContain('amount');
  });

  it('is income on a return whose total is in parentheses', () => {
    expect(readBody('Lamp returned|($45.00); Total|($45.00)').type).toBe('income');
  });

  it('is income when a payment app shows it with a plus sign', () => {
    expect(readBody('+$40.00; Amount|$40.00').type).toBe('income');
  });

  it("is the amount in large print on a payment app's screen", () => {
    expect(readBody('# -23.90; Status|Completed')).toMatchObject({ type: 'expense', amountMinor: 2390, warnings: [] });
  });

  it('is income on a numbered credit note', () => {
    expect(readBody('Credit note no. CN-1042; Lamp|45.00; Total|45.00').type).toBe('income');
  });

  it('is income on a refund', () => {
    expect(readBody('REFUND; Lamp|-45.00; Total|-45.00')).toMatchObject({
      type: 'income',
      amountMinor: 4500,
      categoryKey: 'refunds',
    });
  });

  it('stays an expense when only the return policy mentions a refund', () => {
    expect(readBody('Lamp|45.00; Total|45.00; No refund after 30 days').type).toBe('expense');
  });
});

describe('input that is not a receipt', () => {
  it.each([
    ['no text', []],
    ['a menu', ['Lunch menu', 'Soup|4.00', 'Salad|6.00', 'Pasta|10.00']],
    ['a poster', ['Winter fair', 'January 5, 2027', 'Hall 12']],
    ['a business card', ['Ada Fields', '12 Mill Road', 'Tel 555 0142']],
  ])('gives no draft for %s', (_, lines) => {
    expect(() => readPrintedLines(lines)).toThrow(expect.objectContaining({ code: 'no_receipt' }));
  });

  it('gives a valid draft or no_receipt for any text', () => {
    const label = fc.constantFrom('Total', 'Subtotal', 'Tax', 'Cash', 'Change', 'Discount', '$', '¥', '-', '13/01/26');
    const amount = fc.bigInt(0n, 10n ** 13n).map((value) => `${value}.50`);
    const line = fc.array(fc.oneof(label, amount, fc.string({ unit: 'grapheme' })), { maxLength: 4 });

    fc.assert(
      fc.property(fc.array(line, { maxLength: 12 }), (rows) => {
        try {
          parseResultSchema.parse({ drafts: [readPrintedLines(rows.map((row) => row.join('|')))], skipped: [] });
        } catch (error) {
          expect(error).toMatchObject({ code: 'no_receipt' });
        }
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});

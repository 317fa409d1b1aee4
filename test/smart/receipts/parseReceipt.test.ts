import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { recognizeText } from '@/server/smart/ocr/recognizeText';
import { parseReceipt } from '@/server/smart/receipts/parseReceipt';

import { drawImage, drawPdf } from '../ocr/drawDocument';

import { OPTIONS } from './readPrintedLines';

describe('parseReceipt', () => {
  it('reads a photo of a receipt', async () => {
    const photo = await readFile('test/fixtures/receipt.jpg');

    const { drafts } = await parseReceipt(photo, OPTIONS, recognizeText);

    expect(drafts).toMatchObject([
      {
        type: 'expense',
        amountMinor: 2160,
        currency: 'USD',
        occurredAt: '2027-01-05T12:41:00-05:00',
        merchant: 'Maple Corner Cafe',
        categoryKey: 'food',
        warnings: [],
      },
    ]);
  });

  it('reads a PDF invoice whose total is on the second page', async () => {
    const invoice = drawPdf([
      [
        ['Northwind Broadband Ltd'],
        ['Due date', 'January 4, 2027'],
        ['Invoice date', 'December 21, 2026'],
        ['Fiber plan', '€1,000.00'],
      ],
      [
        ['Total excluding VAT', '€1,000.00'],
        ['VAT at 20%', '€200.00'],
        ['Amount due', '€1,200.00'],
      ],
    ]);

    const { drafts } = await parseReceipt(invoice, OPTIONS, recognizeText);

    expect(drafts).toMatchObject([
      {
        amountMinor: 120_000,
        currency: 'EUR',
        occurredAt: '2026-12-21T12:00:00-05:00',
        merchant: 'Northwind Broadband Ltd',
        categoryKey: 'bills',
        warnings: [],
      },
    ]);
  });

  it('rejects a photo of a sign', async () => {
    const photo = drawImage([['Please keep the gate closed'], ['Deliveries at door 12']]);

    await expect(parseReceipt(photo, OPTIONS, recognizeText)).rejects.toMatchObject({ code: 'no_receipt' });
  });
});

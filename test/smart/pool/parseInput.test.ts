import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { SMART_SOURCES, type SmartSource } from '@/core/api/smart';
import { createParserPool } from '@/server/smart/pool/parserPool';

import { drawImage } from '../ocr/drawDocument';
import { OPTIONS } from '../receipts/readPrintedLines';

const STATEMENT = 'Date,Description,Amount\n2027-01-05,Café Nord,-12.50\n2027-01-06,Salary,900.00';
const RECEIPT_IMAGE = drawImage([['Maple Corner'], ['Total', '12.50']]);

const pool = createParserPool({
  workerPath: path.resolve('server/smart/pool/worker.ts'),
  workerCount: 1,
  maxQueueLength: 0,
  timeoutMs: 50_000,
  maxMemoryBytes: 1500 * 1024 ** 2,
});

afterAll(() => pool.close());

function parseInWorker(source: SmartSource, input: { text?: string; file?: Uint8Array }) {
  return pool.parse({ options: { ...OPTIONS, source }, ...input });
}

describe('parseInput in a worker', () => {
  it.each([
    ['receipt', 'an image', { file: RECEIPT_IMAGE }],
    ['receipt', 'text', { text: 'Maple Corner\nTotal 12.50' }],
    ['statement', 'a file', { file: Buffer.from(STATEMENT) }],
    ['paste', 'text', { text: 'lunch 12.50' }],
    ['paste', 'a UTF-16 file', { file: Buffer.from('\ufefflunch 12.50', 'utf16le') }],
    ['voice', 'a transcript', { text: 'lunch 12.50' }],
  ] as const)('parses the %s source from %s', async (source, _, input) => {
    const { drafts } = await parseInWorker(source, input);

    expect(drafts[0]).toMatchObject({ type: 'expense', amountMinor: 1250 });
  });

  it('keeps the accents of a statement sent as text', async () => {
    const { drafts } = await parseInWorker('statement', { text: STATEMENT });

    expect(drafts[0]?.merchant).toBe('Café Nord');
  });

  it.each(SMART_SOURCES)('rejects blank text for the %s source', async (source) => {
    await expect(parseInWorker(source, { text: ' \n' })).rejects.toMatchObject({ code: 'empty_input' });
  });

  it.each(SMART_SOURCES)('rejects an empty file for the %s source', async (source) => {
    await expect(parseInWorker(source, { file: new Uint8Array() })).rejects.toMatchObject({ code: 'empty_input' });
  });

  it('rejects an image for the paste source', async () => {
    await expect(parseInWorker('paste', { file: RECEIPT_IMAGE })).rejects.toMatchObject({ code: 'unsupported_file' });
  });
});

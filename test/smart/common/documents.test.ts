import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import type { TextRecognizer } from '@/server/smart/documents/positionedText';
import { readDocumentPages } from '@/server/smart/documents/readDocumentPages';
import { groupIntoLines } from '@/server/smart/documents/textLines';

import { createPdf, drawText } from './createPdf';

const RECOGNIZED_PAGE = { width: 10, height: 10, boxes: [] };

async function readTexts(file: Uint8Array, password?: string) {
  const pages = await readDocumentPages(file, { password }, vi.fn());
  return pages.map(({ boxes }) => boxes.map(({ text }) => text));
}

describe('readDocumentPages', () => {
  it('positions the text layer from the top left corner', async () => {
    const [page] = await readDocumentPages(createPdf([drawText('Total', 50, 100)]), {}, vi.fn());
    expect(page).toMatchObject({ width: 600, height: 800, boxes: [{ text: 'Total', left: 50, top: 100, height: 10 }] });
  });

  it('reads a page whose text is sideways', async () => {
    expect(await readTexts(createPdf([drawText('Landscape', 50, 400, '0 1 -1 0')]))).toEqual([['Landscape']]);
  });

  it('drops a diagonal watermark', async () => {
    const stream = drawText('Account statement', 50, 50) + drawText('COPY', 200, 400, '0.7 0.7 -0.7 0.7');
    expect(await readTexts(createPdf([stream]))).toEqual([['Account statement']]);
  });

  it('renders a page without a text layer and passes it to OCR', async () => {
    const recognizeText = vi.fn<TextRecognizer>().mockResolvedValue(RECOGNIZED_PAGE);
    const halfBlackPage = '0 0 300 800 re f';
    expect(await readDocumentPages(createPdf([halfBlackPage]), {}, recognizeText)).toEqual([RECOGNIZED_PAGE]);
    const { channels } = await sharp(recognizeText.mock.calls[0]?.[0]).stats();
    expect(channels[0]?.mean).toBeCloseTo(127.5, -1);
  });

  it('opens an encrypted PDF with its password', async () => {
    expect(await readTexts(createPdf([drawText('Private', 50, 50)], 'secret'), 'secret')).toEqual([['Private']]);
  });

  it.each([
    ['password_required', createPdf([''], 'secret'), undefined],
    ['password_incorrect', createPdf([''], 'secret'), 'wrong'],
    ['too_many_pages', createPdf(Array(101).fill('')), undefined],
    ['corrupt_file', Buffer.from('%PDF-1.7\ntruncated'), undefined],
    ['unsupported_file', Buffer.from('plain text'), undefined],
    ['empty_input', Buffer.alloc(0), undefined],
  ])('rejects with %s', async (code, file, password) => {
    await expect(readTexts(file, password)).rejects.toMatchObject({ code });
  });
});

describe('groupIntoLines', () => {
  it('orders slightly misaligned boxes from left to right and top to bottom', () => {
    const createBox = (text: string, left: number, top: number) => ({
      text,
      left,
      top,
      width: 30,
      height: 10,
      confidence: 1,
    });
    const boxes = [
      createBox('2.00', 90, 22),
      createBox('Tea', 0, 12),
      createBox('1.00', 90, 10),
      createBox('Bun', 0, 24),
    ];
    expect(groupIntoLines(boxes).map(({ text }) => text)).toEqual(['Tea 1.00', 'Bun 2.00']);
  });
});

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { groupIntoLines } from '@/server/smart/documents/textLines';
import { recognizeText } from '@/server/smart/ocr/recognizeText';

import { drawImage, type Row } from './drawDocument';

const ROWS: Row[] = [
  ['CORNER COFFEE SHOP', '4.75'],
  ['City water and power', '-88.13'],
  ['Monthly salary', '2,950.00'],
];
const EXPECTED_LINES = ROWS.map((row) => row.join(' '));
const PAGE_WIDTH = 900;

function drawPage() {
  return sharp(drawImage(ROWS, PAGE_WIDTH)).flatten({ background: 'white' });
}

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

async function recognizeLines(image: Uint8Array) {
  const { boxes } = await recognizeText(image);
  return groupIntoLines(boxes).map(({ text }) => text);
}

describe('recognizeText', () => {
  it.each([0, 90, 180, 270])('reads a page rotated by %i degrees', async (degrees) => {
    const image = await drawPage().rotate(degrees).jpeg().toBuffer();

    expect(await recognizeLines(image)).toEqual(EXPECTED_LINES);
  });

  it.each([2, -8, 105])('keeps both ends of a row on one line at a skew of %i degrees', async (degrees) => {
    const image = await drawPage().rotate(degrees, { background: 'gray' }).jpeg().toBuffer();

    expect(await recognizeLines(image)).toEqual(EXPECTED_LINES);
  });

  it('applies a mirroring EXIF orientation', async () => {
    const image = await drawPage().flop().withMetadata({ orientation: 2 }).jpeg().toBuffer();

    expect(await recognizeLines(image)).toEqual(EXPECTED_LINES);
  });

  it('reads dark text on a transparent background', async () => {
    expect(await recognizeLines(drawImage(ROWS, PAGE_WIDTH))).toEqual(EXPECTED_LINES);
  });

  it('marks an amount whose symbol the model cannot read', async () => {
    const { boxes } = await recognizeText(
      drawImage([
        ['Tomato soup', '6.90'],
        ['Total', '€16.40'],
      ])
    );

    expect(boxes.filter(({ hasUnreadSymbol }) => hasUnreadSymbol).map(({ text }) => text)).toEqual(['16.40']);
  });

  it('reads a 12-megapixel photo', async () => {
    const image = await drawPage().resize(4000, 3000, { fit: 'contain', background: 'gray' }).jpeg().toBuffer();

    expect(await recognizeLines(image)).toEqual(EXPECTED_LINES);
  });

  it.each([
    [1, 1],
    [20_000, 2],
  ])('returns no boxes for a blank image of %i by %i pixels', async (width, height) => {
    expect(await recognizeLines(await createBlankImage(width, height))).toEqual([]);
  });

  it('rejects more than 50 megapixels from the header alone', async () => {
    const image = await createBlankImage(8, 8);
    const frameHeaderIndex = image.indexOf(Buffer.from([0xff, 0xc0]));
    image.writeUInt16BE(7000, frameHeaderIndex + 5);
    image.writeUInt16BE(8000, frameHeaderIndex + 7);

    await expect(recognizeText(image)).rejects.toMatchObject({ code: 'image_too_large' });
  });

  it('rejects a truncated image', async () => {
    const image = await drawPage().jpeg().toBuffer();

    await expect(recognizeText(image.subarray(0, image.length / 2))).rejects.toMatchObject({ code: 'corrupt_file' });
  });

  it('rejects an image with a truncated header', async () => {
    const image = await drawPage().jpeg().toBuffer();

    await expect(recognizeText(image.subarray(0, 20))).rejects.toMatchObject({ code: 'corrupt_file' });
  });
});

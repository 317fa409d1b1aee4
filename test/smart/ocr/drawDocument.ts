import { createRequire } from 'node:module';

import { createCanvas, GlobalFonts, PDFDocument, type SKRSContext2D } from '@napi-rs/canvas';

/** The text at the left margin of one line, and optionally the text at the right margin. */
export type Row = [string, string?];

const MARGIN = 40;
const ROW_HEIGHT = 40;

// A font from an installed package makes the drawings independent of the system's fonts.
const fontPath = createRequire(import.meta.url).resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf');
GlobalFonts.registerFromPath(fontPath, 'DocumentFont');

function getHeight(rows: Row[]) {
  return 2 * MARGIN + rows.length * ROW_HEIGHT;
}

function drawRows(
  context: Pick<SKRSContext2D, 'font' | 'fillStyle' | 'textAlign' | 'fillText'>,
  rows: Row[],
  width: number
) {
  context.font = '26px DocumentFont';
  context.fillStyle = '#222';
  for (const [index, [leftText, rightText = '']] of rows.entries()) {
    const baseline = MARGIN + (index + 0.7) * ROW_HEIGHT;
    context.textAlign = 'left';
    context.fillText(leftText, MARGIN, baseline);
    context.textAlign = 'right';
    context.fillText(rightText, width - MARGIN, baseline);
  }
}

/** Returns a PNG with a transparent background. */
export function drawImage(rows: Row[], width = 480) {
  const canvas = createCanvas(width, getHeight(rows));
  drawRows(canvas.getContext('2d'), rows, width);
  return canvas.toBuffer('image/png');
}

/** Returns a PDF with a text layer. */
export function drawPdf(pages: Row[][], width = 800) {
  const document = new PDFDocument();
  for (const rows of pages) {
    drawRows(document.beginPage(width, getHeight(rows)), rows, width);
    document.endPage();
  }
  return document.close();
}

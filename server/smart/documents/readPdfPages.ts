import { createRequire } from 'node:module';
import path from 'node:path';

import { SMART_LIMITS } from '@/core/api/smart';
import { createCanvas } from '@napi-rs/canvas';
import {
  getDocument,
  OPS,
  PasswordResponses,
  Util,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { InputError } from '../common/InputError';

import type { TextBox, TextPage, TextRecognizer } from './positionedText';

const PDFJS_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
/** A scan can have a short text layer, such as a page number or the scanner's stamp. */
const MIN_TEXT_LAYER_LENGTH = 40;
const RENDERED_LONG_SIDE_PIXELS = 2200;
const MAX_TEXT_SLOPE = 0.2;
const ROTATIONS = [0, 90, 180, 270];
const IMAGE_OPERATORS = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];

function loadPdf(file: Uint8Array, password: string | undefined): PDFDocumentLoadingTask {
  return getDocument({
    // PDF.js takes ownership of the buffer, so it gets a copy. Only its viewer runs a document's scripts.
    data: new Uint8Array(file),
    password,
    isEvalSupported: false,
    enableXfa: false,
    maxImageSize: SMART_LIMITS.maxPixelCount,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
}

function throwInputError(error: unknown): never {
  if (!(error instanceof Error) || error.name !== 'PasswordException') {
    throw new InputError('corrupt_file', 'file is not a readable PDF');
  }
  if ('code' in error && error.code === PasswordResponses.INCORRECT_PASSWORD) {
    throw new InputError('password_incorrect', 'password does not decrypt the PDF');
  }
  throw new InputError('password_required', 'file is an encrypted PDF and password is missing');
}

function countCharacters({ boxes }: TextPage): number {
  return boxes.reduce((count, { text }) => count + (text.match(/[\p{L}\d]/gu)?.length ?? 0), 0);
}

/** Returns the text in the rotation that makes most of it upright. Watermarks and margin notes at an angle are dropped. */
async function readTextLayer(page: PDFPageProxy): Promise<TextPage> {
  const { items } = await page.getTextContent();
  const candidates = ROTATIONS.map((rotation) => {
    const viewport = page.getViewport({ scale: 1, rotation });
    const boxes = items.flatMap((item): TextBox[] => {
      if (!('str' in item) || item.str.trim() === '') return [];
      const matrix: number[] = Util.transform(viewport.transform, item.transform);
      const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = matrix;
      if (Math.abs(skewY) >= scaleX * MAX_TEXT_SLOPE) return [];
      const height = Math.abs(scaleY);
      return [{ text: item.str, left, top: baseline - height, width: item.width, height, confidence: 1 }];
    });
    return { width: viewport.width, height: viewport.height, boxes };
  });
  return candidates.reduce((best, candidate) =>
    countCharacters(candidate) > countCharacters(best) ? candidate : best
  );
}

async function isScannedPage(page: PDFPageProxy, textLayer: TextPage): Promise<boolean> {
  const characterCount = countCharacters(textLayer);
  if (characterCount >= MIN_TEXT_LAYER_LENGTH) return false;
  const { fnArray } = await page.getOperatorList();
  // Some PDF printers draw text as outlines, which leaves neither a text layer nor an image.
  return fnArray.some((operator) => characterCount === 0 || IMAGE_OPERATORS.includes(operator));
}

async function renderPage(page: PDFPageProxy): Promise<Uint8Array> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: RENDERED_LONG_SIDE_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return canvas.encode('jpeg', 92);
}

async function readPage(page: PDFPageProxy, recognizeText: TextRecognizer): Promise<TextPage> {
  const textLayer = await readTextLayer(page).catch(throwInputError);
  if (!(await isScannedPage(page, textLayer).catch(throwInputError))) return textLayer;
  return recognizeText(await renderPage(page).catch(throwInputError));
}

export async function readPdfPages(
  file: Uint8Array,
  password: string | undefined,
  recognizeText: TextRecognizer
): Promise<TextPage[]> {
  const loadingTask = loadPdf(file, password);
  try {
    const pdf = await loadingTask.promise.catch(throwInputError);
    if (pdf.numPages > SMART_LIMITS.maxPageCount) {
      throw new InputError(
        'too_many_pages',
        `file has ${pdf.numPages} pages; the limit is ${SMART_LIMITS.maxPageCount}`
      );
    }
    const pages: TextPage[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber).catch(throwInputError);
      pages.push(await readPage(page, recognizeText));
      page.cleanup();
    }
    return pages;
  } finally {
    await loadingTask.destroy();
  }
}

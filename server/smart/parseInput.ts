import type { ParseOptions, ParseResult } from '@/core/api/smart';

import { decodeText } from './common/decodeText';
import { InputError } from './common/InputError';
import type { TextPage } from './documents/positionedText';
import { detectFileKind } from './documents/readDocumentPages';

/** Has `text` or `file`. If it has both, `file` is parsed. */
export interface ParseRequest {
  options: ParseOptions;
  text?: string;
  file?: Uint8Array;
}

// Each parser is imported on first use, so that a new worker loads only the libraries that its request needs.

async function recognizeText(image: Uint8Array): Promise<TextPage> {
  const ocr = await import('./ocr/recognizeText');
  return ocr.recognizeText(image);
}

async function parseText(text: string, options: ParseOptions): Promise<ParseResult> {
  if (text.trim() === '') throw new InputError('empty_input', 'text is blank');

  switch (options.source) {
    case 'receipt': {
      const { parseReceiptText } = await import('./receipts/parseReceipt');
      return parseReceiptText(text, options);
    }
    case 'statement':
      // The byte order mark settles the encoding, which would otherwise be detected from the content.
      return parseFile(Buffer.from(`\ufeff${text}`), options);
    case 'paste':
    case 'voice': {
      const { parseMessages } = await import('./messages/parseMessages');
      return parseMessages(text, options);
    }
  }
}

async function parseFile(file: Uint8Array, options: ParseOptions): Promise<ParseResult> {
  if (file.length === 0) throw new InputError('empty_input', 'file has 0 bytes');

  switch (options.source) {
    case 'receipt': {
      const { parseReceipt } = await import('./receipts/parseReceipt');
      return parseReceipt(file, options, recognizeText);
    }
    case 'statement': {
      const { parseStatement } = await import('./statements/parseStatement');
      return parseStatement(file, options, recognizeText);
    }
    case 'paste':
      if ((await detectFileKind(file)) !== 'unknown')
        throw new InputError('unsupported_file', 'file is not plain text');
      return parseText(decodeText(file), options);
    case 'voice': {
      const { parseVoice } = await import('./voice/parseVoice');
      return parseVoice(file, options);
    }
  }
}

/** Runs the parser for `options.source`. Throws InputError for input that it cannot use. */
export function parseInput({ options, text = '', file }: ParseRequest): Promise<ParseResult> {
  return file ? parseFile(file, options) : parseText(text, options);
}

import { SMART_LIMITS, type ParseOptions, type ParseResult } from '@/core/api/smart';

import { InputError } from '../common/InputError';
import type { TextRecognizer } from '../documents/positionedText';
import { detectFileKind, readDocumentPages } from '../documents/readDocumentPages';

import { createCellParser } from './cells';
import { findCsvTables } from './csv/findCsvTables';
import { splitCsv } from './csv/splitCsv';
import { interpretStatement } from './interpretStatement';
import { findPageTables } from './pages/findPageTables';

/** Reads a CSV file, a PDF, a scan or a screenshot. Throws InputError for a file that holds no statement. */
export async function parseStatement(
  file: Uint8Array,
  options: ParseOptions,
  recognizeText: TextRecognizer
): Promise<ParseResult> {
  if (file.length > SMART_LIMITS.maxFileBytes) {
    throw new InputError('file_too_large', `file has ${file.length} bytes; the limit is ${SMART_LIMITS.maxFileBytes}`);
  }
  const parser = createCellParser(options);
  const statement =
    (await detectFileKind(file)) === 'unknown'
      ? findCsvTables(splitCsv(file, parser), parser)
      : findPageTables(await readDocumentPages(file, options, recognizeText), parser, options);
  return interpretStatement(statement, parser, options);
}

export const SOURCE_APPEARANCES = {
  receipt: { icon: 'scan-outline', color: 'violet' },
  paste: { icon: 'clipboard-outline', color: 'blue' },
  statement: { icon: 'document-text-outline', color: 'teal' },
  voice: { icon: 'mic-outline', color: 'pink' },
} as const;

/** Covers the upload, the server's queue and its default limit of three minutes for one file. */
export const FILE_PARSE_TIMEOUT_MS = 300_000;
export const TEXT_PARSE_TIMEOUT_MS = 60_000;

/** Up to this many skipped rows get a sheet that fits them. More get a full-height sheet with a virtualized list. */
export const MAX_COMPACT_SKIPPED_COUNT = 20;

export const INVOICE_MIME_TYPES = ['application/pdf'];

/**
 * A picker disables the files of other types. Android reports a CSV file as `text/comma-separated-values`, or with the
 * type that the bank's site or the mail program sent. The server detects the format from the content.
 */
export const STATEMENT_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'text/*',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** A shorter press of the record button is a tap, which records until the next tap. */
export const HOLD_THRESHOLD_MS = 400;

/** They are not translated, because the speech recognizer understands only English. */
export const VOICE_EXAMPLES = [
  'Twelve fifty on lunch yesterday',
  'Coffee four dollars and taxi eighteen',
  'Got paid two thousand today',
];

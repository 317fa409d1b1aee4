import { z } from 'zod';

import { DEFAULT_CATEGORY_KEYS } from '../defaultCategories';
import { amountMinorSchema, currencySchema, entryTypeSchema, offsetDateTimeSchema } from '../records/fields';

export const SMART_SOURCES = ['receipt', 'paste', 'statement', 'voice'] as const;

export const ENTITLEMENT_HEADER = 'x-entitlement';

/** The app shows a warning for a draft whose confidence is below this value. */
export const CONFIDENCE_THRESHOLD = 0.8;

/** The time of a draft whose document states only a date, other than today's. The app does not list it. */
export const DATE_ONLY_TIME = '12:00:00';

export const SMART_LIMITS = {
  maxFileBytes: 20 * 1024 * 1024,
  maxRowCount: 50_000,
  maxPageCount: 100,
  maxTextLength: 100_000,
  maxPixelCount: 50_000_000,
  maxAudioSeconds: 60,
} as const;

/** What a parser guessed; `payment` is whether money moved. A draft has one or more exactly when it is below the threshold. */
export const DRAFT_WARNINGS = ['amount', 'type', 'payment', 'date', 'currency', 'transcript'] as const;

export const SKIP_REASONS = [
  'missingAmount',
  'missingDate',
  'zeroAmount',
  'amountTooLarge',
  'summary',
  'declined',
  // The statement itself counts the row as neither income nor expense, as for a wallet top-up.
  'neutral',
  'verificationCode',
  'advertisement',
  'reminder',
  // An unexplained amount inside a pasted message, which can be a second message.
  'extraAmount',
] as const;

/** The `code` of a 413 or 422 response: the server received the input and cannot use it. */
export const INPUT_ERROR_CODES = [
  'file_too_large',
  'text_too_long',
  'too_many_rows',
  'too_many_pages',
  'image_too_large',
  'audio_too_long',
  'empty_input',
  'unsupported_file',
  'corrupt_file',
  'password_required',
  'password_incorrect',
  'no_table',
  'no_receipt',
  'no_speech',
  'resource_limit_exceeded',
] as const;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export const OPPOSITE_DATE_ORDERS = { dayFirst: 'monthFirst', monthFirst: 'dayFirst' } as const;

/** The multipart fields of POST /smart/parse that precede `text` or `file`. */
export const parseOptionsSchema = z.object({
  source: z.enum(SMART_SOURCES),
  locale: z.string().min(2).max(64),
  currency: currencySchema,
  now: offsetDateTimeSchema,
  /** The password of an encrypted PDF. */
  password: z.string().max(256).optional(),
  /** Overrides the locale when no row of a statement determines the date order. */
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

const parsedDraftSchema = z.object({
  type: entryTypeSchema,
  /** In the document's currency, unconverted. */
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  occurredAt: offsetDateTimeSchema,
  /** The date in the order opposite to `assumedDateOrder`, if that differs. */
  alternativeOccurredAt: offsetDateTimeSchema.optional(),
  merchant: z.string(),
  confidence: z.number().min(0).max(1),
  warnings: z.array(z.enum(DRAFT_WARNINGS)),
  /** The default category suggested by keywords. */
  categoryKey: z.enum(DEFAULT_CATEGORY_KEYS).nullable(),
  /** True for a card-bill payment or a transfer between the user's own accounts. */
  isTransfer: z.boolean(),
});

const skippedRowSchema = z.object({ text: z.string(), reason: z.enum(SKIP_REASONS) });

export const parseResultSchema = z.object({
  drafts: z.array(parsedDraftSchema),
  skipped: z.array(skippedRowSchema),
  /** Set when no row determined the date order, so the locale or the `dateOrder` option did. */
  assumedDateOrder: z.enum(DATE_ORDERS).optional(),
  /** The recognized speech, for the voice source. */
  transcript: z.string().optional(),
});

export type SmartSource = (typeof SMART_SOURCES)[number];
export type DraftWarning = (typeof DRAFT_WARNINGS)[number];
export type SkipReason = (typeof SKIP_REASONS)[number];
export type InputErrorCode = (typeof INPUT_ERROR_CODES)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type ParseOptions = z.output<typeof parseOptionsSchema>;
export type ParsedDraft = z.output<typeof parsedDraftSchema>;
export type SkippedRow = z.output<typeof skippedRowSchema>;
export type ParseResult = z.output<typeof parseResultSchema>;

import { ratesResponseSchema } from '@/core/api/rates';
import { ENTITLEMENT_HEADER, parseResultSchema, type ParseOptions, type ParseResult } from '@/core/api/smart';
import type { ExchangeRates } from '@/core/drafts/conversion';
import { FILE_PARSE_TIMEOUT_MS, TEXT_PARSE_TIMEOUT_MS } from '@/src/constants/smart.config';

import type { ApiClient } from '../api/apiClient';
import { RequestError } from '../api/requestError';
import type { AppServices } from '../appServices';

import { sendWithProof } from './sendWithProof';

interface ParseRequest extends ParseOptions {
  text?: string;
  file?: Uint8Array;
  signal?: AbortSignal;
}

/** Rejects with a `RequestError`. */
export async function requestParse(
  { api, billing }: Pick<AppServices, 'api' | 'billing'>,
  { text, file, signal, ...options }: ParseRequest
): Promise<ParseResult> {
  if (!api) throw new RequestError('smart_entry_unavailable', 'the build has no server address');
  const request = {
    method: 'POST',
    path: '/smart/parse',
    form: { fields: { ...options, text }, file },
    timeoutMs: file ? FILE_PARSE_TIMEOUT_MS : TEXT_PARSE_TIMEOUT_MS,
    signal,
  } as const;
  return sendWithProof(billing, (proof) =>
    api.requestJson({ ...request, headers: { [ENTITLEMENT_HEADER]: proof } }, parseResultSchema)
  );
}

/** A failed request gives no rates, which leaves foreign drafts pending. */
export async function fetchExchangeRates(
  api: ApiClient | undefined,
  base: string,
  signal?: AbortSignal
): Promise<ExchangeRates> {
  const response = await api
    ?.requestJson({ method: 'GET', path: `/rates?base=${base}`, signal }, ratesResponseSchema)
    .catch(() => undefined);
  return { base, rates: response?.rates ?? {} };
}

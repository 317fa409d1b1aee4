import { ENTITLEMENT_HEADER } from '@/core/api/smart';

import { type ApiClient, createFormData, readResponse } from './apiClient';

export const PARSE_OPTIONS = { source: 'paste', locale: 'en-US', currency: 'USD', now: '2026-03-10T08:00:00-04:00' };

export function sendParseRequest(
  client: ApiClient,
  proof: string | undefined,
  fields: Record<string, string> = { text: 'lunch 12.50' },
  file?: Uint8Array
) {
  const body = createFormData({ ...PARSE_OPTIONS, ...fields }, file);
  return readResponse(client.send('POST', '/smart/parse', body, proof ? { [ENTITLEMENT_HEADER]: proof } : {}));
}

import { ratesQuerySchema } from '@/core/api/rates';
import { ENTITLEMENT_HEADER, type ParseOptions, parseOptionsSchema, type ParseResult } from '@/core/api/smart';
import { tipsRequestSchema } from '@/core/api/tips';
import { ApiError } from '@/server/http/ApiError';
import { rebaseRates } from '@/server/rates/rebaseRates';
import { generateTips } from '@/server/smart/tips/generateTips';

import { type FakeRequest, type FakeRoutes, parseInput, parseJsonBody, readForm } from './fakeHttp';
import { FAKE_EURO_RATES, FAKE_PROOF } from './fixedData';

function requireProof({ headers }: FakeRequest) {
  if (headers.get(ENTITLEMENT_HEADER) !== FAKE_PROOF) {
    throw new ApiError('entitlement_required', 'X-Entitlement must be FAKE_PROOF');
  }
}

export function createSmartRoutes(createParseResult: (options: ParseOptions) => ParseResult): FakeRoutes {
  return {
    async 'POST /smart/parse'(request) {
      requireProof(request);
      const form = await readForm(request);
      const fields = Object.keys(parseOptionsSchema.shape).map((name) => [name, form.get(name) ?? undefined]);
      const options = parseInput(parseOptionsSchema, Object.fromEntries(fields));
      if (!form.has('text') && !form.has('file')) {
        throw new ApiError('invalid_request', 'the body has no "text" or "file" part');
      }
      return createParseResult(options);
    },

    'POST /smart/tips'(request) {
      requireProof(request);
      return generateTips(parseJsonBody(tipsRequestSchema, request));
    },

    'GET /rates': ({ query }) => rebaseRates(FAKE_EURO_RATES, parseInput(ratesQuerySchema, query).base),
  };
}

import { expect, it } from 'vitest';

import { parseResultSchema } from '@/core/api/smart';
import { readResponse } from '@/test/support/apiClient';
import { sendParseRequest } from '@/test/support/parseRequests';

import type { ContractServer } from './contractServer';

export function defineSmartEntryTests({ client, createProof }: ContractServer) {
  const getRates = (base: string) => readResponse(client.send('GET', `/rates?base=${base}`));

  it('returns drafts for a proof without a session', async () => {
    const { drafts } = parseResultSchema.parse(await sendParseRequest(client, await createProof()));
    expect(drafts[0]).toMatchObject({ type: 'expense', amountMinor: 1250, currency: 'USD' });
  });

  it.each([undefined, 'vip'])('rejects the proof %j', async (proof) => {
    expect(await sendParseRequest(client, proof)).toMatchObject({ status: 403, code: 'entitlement_required' });
  });

  it.each<Record<string, string>>([{}, { source: 'fax', text: 'a' }, { currency: 'ZZZ', text: 'a' }])(
    'rejects the fields %j',
    async (fields) => {
      const response = await sendParseRequest(client, await createProof(), fields);
      expect(response).toMatchObject({ status: 400, code: 'invalid_request' });
    }
  );

  it('returns cross rates without a session', async () => {
    expect(await getRates('JPY')).toMatchObject({
      status: 200,
      base: 'JPY',
      date: '2027-01-04',
      rates: { JPY: 1, EUR: 0.00625, USD: 0.006875 },
    });
  });

  it('returns no rates for a base that the source does not cover', async () => {
    expect(await getRates('BHD')).toEqual({ status: 200, base: 'BHD', date: null, rates: {} });
  });

  it('rejects a base that is not a currency', async () => {
    expect(await getRates('dollar')).toMatchObject({ status: 400, code: 'invalid_request' });
  });
}

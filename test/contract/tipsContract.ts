import { expect, it } from 'vitest';

import { ENTITLEMENT_HEADER } from '@/core/api/smart';
import { readResponse } from '@/test/support/apiClient';
import { buildChargeSummary, buildSummary, ENGLISH_LOCALE } from '@/test/support/tips';

import type { ContractServer } from './contractServer';

const REQUEST = { locale: ENGLISH_LOCALE, summary: buildSummary({ charges: [buildChargeSummary()] }) };

export function defineTipsTests({ client, createProof }: ContractServer) {
  async function requestTips(body: unknown) {
    return readResponse(client.send('POST', '/smart/tips', body, { [ENTITLEMENT_HEADER]: await createProof() }));
  }

  it('returns tips for a proof without a session', async () => {
    expect(await requestTips(REQUEST)).toMatchObject({
      status: 200,
      hasEnoughData: true,
      tips: [{ kind: 'repeatingCharge', text: expect.stringContaining('$144.00'), target: { screen: 'history' } }],
    });
  });

  it('requires a proof', async () => {
    const response = await readResponse(client.send('POST', '/smart/tips', REQUEST));
    expect(response).toMatchObject({ status: 403, code: 'entitlement_required' });
  });

  it.each([
    ['locale.dateLocale', { locale: { ...ENGLISH_LOCALE, dateLocale: 'not a locale' } }],
    ['summary.today', { summary: buildSummary({ today: '0000-01-01' }) }],
    ['summary.expenseMinor', { summary: buildSummary({ expenseMinor: 12.5 }) }],
    ['summary.charges', { summary: buildSummary({ charges: Array(21).fill(buildChargeSummary()) }) }],
    ['summary.charges.0.note', { summary: buildSummary({ charges: [buildChargeSummary({ note: 'a'.repeat(41) })] }) }],
  ])('rejects an invalid %s', async (_field, overrides) => {
    expect(await requestTips({ ...REQUEST, ...overrides })).toMatchObject({ status: 400, code: 'invalid_request' });
  });
}

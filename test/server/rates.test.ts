import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { getListeningPort } from '@/dev/server/ports';
import { referenceRates } from '@/server/db/schema';
import { HOUR_MS, MINUTE_MS } from '@/server/durations';
import { readResponse } from '@/test/support/apiClient';
import { startTestServer } from '@/test/support/testServer';

const createRatesXml = (dollarsPerEuro: number) => `<?xml version="1.0" encoding="UTF-8"?>
  <gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
    <Cube><Cube time='2026-03-10'><Cube currency='USD' rate='${dollarsPerEuro}'/></Cube></Cube>
  </gesmes:Envelope>`;

let sourceText = '';
const source = createServer((_request, response) => response.end(sourceText)).listen(0, '127.0.0.1');
await once(source, 'listening');
const server = await startTestServer({ environment: { RATES_SOURCE: `http://127.0.0.1:${getListeningPort(source)}` } });

beforeEach(async () => void (await server.database.delete(referenceRates)));
afterAll(async () => {
  source.close();
  await server.close();
});

async function getDollarRate(nextSourceText: string, elapsedMs = 0) {
  sourceText = nextSourceText;
  server.clock.advance(elapsedMs);
  return (await readResponse(server.client.send('GET', '/rates?base=EUR'))).rates.USD;
}

it('serves cached rates for an hour', async () => {
  await getDollarRate(createRatesXml(1.1));
  expect(await getDollarRate(createRatesXml(1.2), HOUR_MS - 1)).toBe(1.1);
  expect(await getDollarRate(createRatesXml(1.2), 1)).toBe(1.2);
});

it('keeps the cached rates while the source is invalid', async () => {
  await getDollarRate(createRatesXml(1.1));
  expect(await getDollarRate('<html>Maintenance</html>', HOUR_MS)).toBe(1.1);
  expect(await getDollarRate(createRatesXml(0), HOUR_MS)).toBe(1.1);
});

it('retries a failed source after a minute', async () => {
  expect(await getDollarRate('')).toBeUndefined();
  expect(await getDollarRate(createRatesXml(1.1), MINUTE_MS)).toBe(1.1);
});

it('returns no rates if no source is configured', async () => {
  const { client, close } = await startTestServer({ environment: { RATES_SOURCE: '' } });
  onTestFinished(close);
  const response = await readResponse(client.send('GET', '/rates?base=EUR'));
  expect(response).toEqual({ status: 200, base: 'EUR', date: null, rates: {} });
});

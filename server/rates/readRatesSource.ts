import { readFile } from 'node:fs/promises';

import { localDaySchema } from '@/core/records/fields';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

export interface EuroRates {
  /** The publication day, or null if no rates are known. */
  date: string | null;
  ratesPerEuro: Record<string, number>;
}

const FETCH_TIMEOUT_MS = 5000;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => tagName === 'Cube',
});

// The European Central Bank nests three levels of <Cube>: a container, the days (latest first) and the currencies.
const rateSchema = z.object({ currency: z.string().length(3), rate: z.coerce.number().positive() });
const daySchema = z.object({ time: localDaySchema, Cube: z.array(rateSchema) });
const containerSchema = z.object({ Cube: z.tuple([daySchema], z.unknown()) });
const documentSchema = z.object({ Envelope: z.object({ Cube: z.tuple([containerSchema]) }) });

async function readText(source: string): Promise<string> {
  if (!/^https?:\/\//.test(source)) return readFile(source, 'utf8');

  const response = await fetch(source, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`RATES_SOURCE responded with status ${response.status}`);
  return response.text();
}

/** Reads a file path or an HTTP(S) URL in the XML format of the ECB's daily reference rates. */
export async function readRatesSource(source: string): Promise<EuroRates> {
  const document = documentSchema.parse(xmlParser.parse(await readText(source)));
  const [latestDay] = document.Envelope.Cube[0].Cube;
  const publishedRates = Object.fromEntries(latestDay.Cube.map(({ currency, rate }) => [currency, rate]));
  return { date: latestDay.time, ratesPerEuro: { EUR: 1, ...publishedRates } };
}

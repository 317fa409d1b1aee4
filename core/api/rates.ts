import { z } from 'zod';

import { currencySchema, localDaySchema } from '../records/fields';

/** GET /rates */
export const ratesQuerySchema = z.object({ base: z.string().toUpperCase().pipe(currencySchema) });

export const ratesResponseSchema = z.object({
  base: currencySchema,
  /** The publication day, or null if the server has no rates for `base`. */
  date: localDaySchema.nullable(),
  /** Units of each currency per one unit of `base`. A currency without a rate is absent. */
  rates: z.record(z.string(), z.number().positive()),
});

export type RatesResponse = z.output<typeof ratesResponseSchema>;

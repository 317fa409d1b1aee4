import { z } from 'zod';

import { entryTypeSchema, idSchema, localDaySchema, REPEAT_FREQUENCIES } from '@/core/records/fields';

// Route parameters can come from any link, so an invalid one is ignored.

const typeParam = entryTypeSchema.optional().catch(undefined);
const dayParam = localDaySchema.regex(/^[12]/).optional().catch(undefined);

export const newEntryParamsSchema = z.object({
  type: typeParam,
  day: dayParam,
  frequency: z.enum(REPEAT_FREQUENCIES).optional().catch(undefined),
});

export const historyParamsSchema = z.object({
  type: typeParam,
  categoryId: idSchema.optional().catch(undefined),
  startDay: dayParam,
  endDay: dayParam,
});

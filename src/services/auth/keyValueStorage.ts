import type { z } from 'zod';

/** The part of AsyncStorage's interface that the account services use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Returns null for a missing value, and rejects for one that does not match `schema`. */
export async function readJsonItem<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text ? schema.parse(JSON.parse(text)) : null;
}

import { parse as parseUuid, v7 as uuidV7 } from 'uuid';

/**
 * Converts a random UUID to version 7, which starts with the time. Records that are created together then have adjacent
 * ids, so an import or a sync page writes a few pages of the primary key's index instead of one page per record.
 */
export function createTimeOrderedId(randomUuid: string): string {
  return uuidV7({ random: parseUuid(randomUuid) });
}

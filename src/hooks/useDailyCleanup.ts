import { useEffect } from 'react';

import { deleteUnreferencedAttachments } from '@/db/queries/attachments';
import { purgeDeletedRecords } from '@/db/sync/purge';
import { runWrite, type Writer } from '@/db/write/writer';
import { reportError } from '@/src/services/crashReports';

import { useToday } from './useClock';
import { useDatabaseContext } from './useDatabase';

/** The first screen's queries run before the cleanup does. */
const CLEANUP_DELAY_MS = 5000;

async function deleteExpiredData(writer: Writer): Promise<void> {
  await purgeDeletedRecords(writer, writer.nowMs);
  await deleteUnreferencedAttachments(writer);
}

/** Purges deleted records and unreferenced photos after the start and on each new day, with or without an account. */
export function useDailyCleanup(): void {
  const context = useDatabaseContext();
  const today = useToday();
  useEffect(() => {
    const timeout = setTimeout(() => runWrite(context, deleteExpiredData).catch(reportError), CLEANUP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [context, today]);
}

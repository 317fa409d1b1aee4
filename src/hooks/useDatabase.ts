import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext } from 'react';

import type { DataTopic, QueryBuilder } from '@/db/database';
import { runWrite, type WriteContext, type Writer } from '@/db/write/writer';
import { showActionError } from '@/src/services/actionErrors';
import { addToReadBatch, waitForReadBatch } from '@/src/services/readBatches';

import { useRequiredContext } from './useRequiredContext';

export const DatabaseContext = createContext<WriteContext | null>(null);

export function useDatabaseContext(): WriteContext {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

export interface DatabaseQueryOptions<Data> {
  queryKey: QueryKey;
  /** The data that `query` reads. A commit that changes one of these topics runs it again. */
  topics: readonly DataTopic[];
  query: (db: QueryBuilder) => Promise<Data>;
  enabled?: boolean;
  /** Returns the previous key's data while a new key loads, so that the screen does not flicker. */
  keepPrevious?: boolean;
  /** While false, commits neither run the query nor render the caller. Pass `useIsFocused()` on a costly tab. */
  subscribed?: boolean;
  /** Set to 0 for a large result, which is then released when its last caller unmounts. */
  gcTime?: number;
}

export function useDatabaseQuery<Data>({
  queryKey,
  topics,
  query,
  enabled,
  keepPrevious,
  subscribed,
  gcTime,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useDatabaseContext();
  return useQuery({
    queryKey,
    queryFn: () => addToReadBatch(query(database.db)),
    meta: { topics },
    enabled,
    subscribed,
    gcTime,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Runs `write` in one transaction of the write path. A failure is shown in the snackbar. */
export function useDatabaseWrite<Input = void, Result = void>(
  write: (writer: Writer, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const context = useDatabaseContext();
  return useMutation<Result, Error, Input>({
    mutationFn: (input) => runWrite(context, (writer) => write(writer, input)),
    onError: showActionError,
  });
}

/**
 * For a write that leads to another screen. It resolves once the queries have run again, so that screen is first
 * painted with the change. It has no mutation state, which would render the caller twice, and it rejects on failure.
 */
export function useWriteAndRefetch<Input>(
  write: (writer: Writer, input: Input) => Promise<unknown>
): (input: Input) => Promise<void> {
  const context = useDatabaseContext();
  return async (input) => {
    await runWrite(context, (writer) => write(writer, input));
    await waitForReadBatch();
  };
}

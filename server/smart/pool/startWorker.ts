import type { ParseResult } from '@/core/api/smart';

import { InputError } from '../common/InputError';
import type { ParseRequest } from '../parseInput';

import { startMemoryWatchdog } from './memoryWatchdog';
import type { WorkerResponse } from './protocol';

function toErrorResponse(error: unknown): WorkerResponse {
  if (error instanceof InputError) return { inputError: { code: error.code, message: error.message } };
  return { unexpectedError: error };
}

/** Serves the pool's requests with `parse`. The pool passes the memory limit as the first command-line argument. */
export function startWorker(parse: (request: ParseRequest) => Promise<ParseResult>): void {
  startMemoryWatchdog(Number(process.argv[2]));
  process.on('disconnect', () => process.exit());
  process.on('message', async (request: ParseRequest) => {
    const response: WorkerResponse = await parse(request).then((result) => ({ result }), toErrorResponse);
    process.send?.(response);
  });
}

interface ReadBatch {
  reads: Promise<unknown>[];
  completion: Promise<unknown>;
}

/** Accepts further reads until its first read has settled. */
let openBatch: ReadBatch | undefined;

function startBatch(firstRead: Promise<unknown>): ReadBatch {
  const reads: Promise<unknown>[] = [];
  const completion = Promise.allSettled([firstRead]).then(() => {
    openBatch = undefined;
    return Promise.allSettled(reads);
  });
  return { reads, completion };
}

/** Settles together with the reads that overlap `read`, so that a screen renders all of their results in one commit. */
export async function addToReadBatch<Data>(read: PromiseLike<Data>): Promise<Data> {
  // A Drizzle query runs again for each call of its `then`.
  const readPromise = Promise.resolve(read);
  openBatch ??= startBatch(readPromise);
  openBatch.reads.push(readPromise);
  // A rejection is rethrown below. Without a handler until then, it would be reported as unhandled.
  readPromise.catch(() => undefined);
  await openBatch.completion;
  return readPromise;
}

/** Call it directly after a commit, to wait for the queries that the commit has restarted. */
export async function waitForReadBatch(): Promise<void> {
  await openBatch?.completion;
}

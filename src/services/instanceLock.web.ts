const LOCK_NAME = 'dreamward-storage';

let acquisition: Promise<void> | undefined;

async function requestLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === LOCK_NAME)) onBlocked();

  return new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // A promise that never settles holds the lock until the tab closes.
      return new Promise(() => undefined);
    });
  });
}

/** Only one tab can open the SQLite files. Another tab waits for the Web Lock and continues when the first closes. */
export function acquireInstanceLock(onBlocked: () => void): Promise<void> {
  acquisition ??= requestLock(onBlocked);
  return acquisition;
}

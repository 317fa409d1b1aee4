import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Returns a path in a directory that is removed when the current test ends. */
export function createTemporaryPath(fileName: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dreamward-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return path.join(directory, fileName);
}

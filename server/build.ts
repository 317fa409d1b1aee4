import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const serverDirectory = import.meta.dirname;
const outputDirectory = path.join(serverDirectory, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: serverDirectory,
  entryPoints: { index: 'index.ts', restore: 'restore.ts', worker: 'smart/pool/worker.ts' },
  outdir: outputDirectory,
  bundle: true,
  // Keeps dynamic imports lazy, so that a worker loads an engine only for an input that needs it.
  splitting: true,
  // Packages stay in node_modules, next to their native binaries and model files.
  packages: 'external',
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  sourcemap: true,
});
await cp(path.join(serverDirectory, 'db/migrations'), path.join(outputDirectory, 'migrations'), { recursive: true });

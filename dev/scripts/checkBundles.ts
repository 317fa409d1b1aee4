// Prints the size of each bundle that `npm run build:app` wrote, and fails if one contains code that must not ship.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { z } from 'zod';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const PLATFORMS = ['web', 'ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|test|bench|server)\//;
const REQUIRED_SOURCE = '/src/startApp.tsx';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundlePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => !fileName.endsWith('.map'))
    .map((fileName) => path.join(directory, fileName));
}

function readSourcePaths(bundlePath: string): string[] {
  return sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))).sources;
}

function formatSize(bundlePath: string): string {
  const bytes = readFileSync(bundlePath);
  return `${Math.round(bytes.length / 1000)} kB, ${Math.round(gzipSync(bytes).length / 1000)} kB gzipped`;
}

for (const platform of PLATFORMS) {
  const bundlePaths = listBundlePaths(platform);
  bundlePaths.forEach((bundlePath) => console.log(`${bundlePath}: ${formatSize(bundlePath)}`));

  const sourcePaths = bundlePaths.flatMap(readSourcePaths);
  // Without this check, a change in the format of the paths would make the next check pass for any bundle.
  if (!sourcePaths.includes(REQUIRED_SOURCE)) {
    throw new Error(`the source maps for ${platform} do not list ${REQUIRED_SOURCE}`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`the release bundle for ${platform} contains ${forbiddenPaths.join(', ')}`);
  }
}

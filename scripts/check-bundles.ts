// Checks the output of `expo export --platform android --platform ios --source-maps`.
// Usage: npx tsx scripts/check-bundles.ts <export directory>
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const BYTES_PER_MB = 1_000_000;
const SIZE_LIMIT_MB = 6;

/** A source map's paths start at the project root. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(bench|dev|server|test)\/|^\/src\/.*\/__tests__\//;
const FORBIDDEN_SOURCES = {
  android: [DEVELOPMENT_SOURCE, /\/node_modules\/expo-notifications\//],
  ios: [DEVELOPMENT_SOURCE, /^\/modules\/guard-alarm\//],
};

const bundleSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: bundleSchema, ios: bundleSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const readJson = (filePath: string): unknown => JSON.parse(readFileSync(filePath, 'utf8'));

const reportError = (message: string): void => {
  console.error(message);
  process.exitCode = 1;
};

const checkBundle = (exportDirectory: string, platform: 'android' | 'ios'): void => {
  const metadata = metadataSchema.parse(readJson(path.join(exportDirectory, 'metadata.json')));
  const bundlePath = path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules`);

  if (sizeMb >= SIZE_LIMIT_MB) reportError(`${platform}: bundle is ${SIZE_LIMIT_MB} MB or larger`);
  // With another path format, no pattern would match and every bundle would pass.
  if (!sources.includes(ENTRY_SOURCE)) reportError(`${platform}: source map lacks ${ENTRY_SOURCE}`);
  for (const source of sources) {
    if (FORBIDDEN_SOURCES[platform].some((pattern) => pattern.test(source))) {
      reportError(`${platform}: bundle contains ${source}`);
    }
  }
};

const exportDirectory = process.argv[2];
if (exportDirectory) {
  checkBundle(exportDirectory, 'android');
  checkBundle(exportDirectory, 'ios');
} else {
  reportError('Usage: tsx scripts/check-bundles.ts <export directory>');
}

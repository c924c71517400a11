/** Checks the output of `expo export --source-maps` for development code and for size. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_SIZE_MB = 7;
const BYTES_PER_MB = 1_000_000;

/** Source maps list paths from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|src\/(.+\/)?__tests__|node_modules\/sql\.js)\//;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', PlatformExport>;
}

function readExportedJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

function assertNoDevelopmentSources({ bundle }: PlatformExport): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundle}.map does not list ${ENTRY_SOURCE}; the format of its paths has changed`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundle} contains development sources: ${developmentSources.join(', ')}`);
  }
}

function measureSizeMb({ bundle, assets }: PlatformExport): number {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  let sizeBytes = 0;
  for (const filePath of filePaths) {
    sizeBytes += statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;
  }
  return sizeBytes / BYTES_PER_MB;
}

const { ios, android } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata;

assertNoDevelopmentSources(ios);
assertNoDevelopmentSources(android);
console.log('The iOS and Android exports contain no development sources.');

const androidSizeMb = measureSizeMb(android);
console.log(`Android bytecode and assets: ${androidSizeMb.toFixed(2)} MB (limit ${MAX_ANDROID_SIZE_MB.toFixed(1)} MB)`);
if (androidSizeMb > MAX_ANDROID_SIZE_MB) {
  throw new Error(`androidSizeMb ${androidSizeMb.toFixed(2)} exceeds ${MAX_ANDROID_SIZE_MB}`);
}

// Checks the output of `npm run export:native`: its size limits, and that it holds no development code.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'output/native';
const MAX_BYTECODE_MB = 12;
const MAX_EXPORT_MB = 36;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function getSizeMb(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => statSync(path.join(EXPORT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const bytecodeMb = getSizeMb([bundle]);
  const exportMb = getSizeMb([bundle, ...assets.map((asset) => asset.path)]);
  console.log(`${platform}: bytecode ${bytecodeMb.toFixed(1)} MB, whole export ${exportMb.toFixed(1)} MB`);
  assert.ok(bytecodeMb <= MAX_BYTECODE_MB, `${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  assert.ok(exportMb <= MAX_EXPORT_MB, `${platform} export exceeds ${MAX_EXPORT_MB} MB`);

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(sources.includes('/app/App.tsx'), `${platform} source map does not list /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

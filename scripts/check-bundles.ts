// Exports the Android and iOS bundles, and fails when one is too large or holds development code.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_000_000;
const MAX_ASSET_BYTES = 3_000_000;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getOutputSize(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function listProblems(platform: string, { bundle, assets }: PlatformFiles): string[] {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const bundleBytes = getOutputSize(bundle);
  const assetBytes = [...new Set(assets.map((asset) => asset.path))].reduce(
    (sum, assetPath) => sum + getOutputSize(assetPath),
    0,
  );
  console.log(`${platform}: bundle ${bundleBytes} bytes, assets ${assetBytes} bytes`);

  const problems = sources
    .filter((source) => /^\/(dev|tests)\/|^\/server\/(?!src\/domain\/)/.test(source))
    .map((source) => `holds ${source}`);
  // Without this, a change in how Metro names sources would make the check above pass on anything.
  if (!sources.includes('/index.ts')) problems.push('has no source named /index.ts');
  if (bundleBytes > MAX_BUNDLE_BYTES) problems.push(`is over ${MAX_BUNDLE_BYTES} bytes`);
  if (assetBytes > MAX_ASSET_BYTES) problems.push(`has assets over ${MAX_ASSET_BYTES} bytes`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

// Metro caches EXPO_PUBLIC_* values, so the cache is cleared.
execSync(
  `npx expo export --platform android --platform ios --source-maps --clear --output-dir ${OUTPUT_DIRECTORY}`,
  {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://roster.example.org',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<'android' | 'ios', PlatformFiles> }>(
  'metadata.json',
);
const problems = [
  ...listProblems('Android', fileMetadata.android),
  ...listProblems('iOS', fileMetadata.ios),
];
if (problems.length > 0) throw new Error(problems.join('\n'));

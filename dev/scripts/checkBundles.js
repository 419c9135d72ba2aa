import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCli } from '../../test/helpers/expoCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|\.test\.js$/;

async function readJson(filePath) {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

async function checkBundle(platform, bundlePath) {
  const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = await readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB, ${sources.length} modules`);

  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map has no /App.js, so its paths cannot be checked.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
}

/** Exports the production bundles, and checks their size and that they hold only app code. */
async function checkBundles() {
  // The Hermes compiler for Linux is built for x64 only.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await runExpoCli(['export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])], {
    cwd: PROJECT_ROOT,
    env: { APP_VARIANT: 'production', API_URL: 'https://api.thenly.example' },
  });
  const { fileMetadata } = await readJson('metadata.json');
  for (const platform of ['ios', 'android']) {
    await checkBundle(platform, fileMetadata[platform].bundle);
  }
}

checkBundles().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startPreviewDriver } from '../../test/helpers/preview';
import { TIME_ZONE } from '../../test/helpers/preview/phone';
import { captureScene } from './captureScene';
import { writeContactSheet } from './contactSheet';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SHEETS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
const SCHEMES = ['light', 'dark'];

function parseSize(text) {
  const match = /^(\d+)x(\d+)$/.exec(text);
  if (!match) throw new Error(`--size must look like 390x844, got "${text}".`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true, default: ['390x844', '320x568'] },
      scheme: { type: 'string', multiple: true, default: SCHEMES },
    },
  });
  if (!values.scheme.every((scheme) => SCHEMES.includes(scheme))) {
    throw new Error(`--scheme must be light or dark, got "${values.scheme}".`);
  }
  return { filters: positionals, sizes: values.size.map(parseSize), schemes: values.scheme };
}

/** Returns the scene files, each with the scenes that a filter selects by file or scene name. */
async function loadFeatures(filters) {
  const features = (await readdir(SCENES_DIRECTORY)).map((fileName) => {
    const name = path.basename(fileName, '.js');
    const isSelected = (scene) =>
      filters.length === 0 || filters.some((text) => name === text || scene.name.includes(text));
    const scenes = require(path.join(SCENES_DIRECTORY, fileName)).default;
    return { name, scenes: scenes.filter(isSelected) };
  });
  const selectedFeatures = features.filter(({ scenes }) => scenes.length > 0);
  if (selectedFeatures.length === 0) throw new Error(`No scene matches "${filters.join(' ')}".`);
  return selectedFeatures;
}

async function captureFeature(driver, { feature, size, schemes }) {
  const sizeLabel = `${size.width}x${size.height}`;
  const screenshots = [];
  for (const scene of feature.scenes) {
    try {
      const options = { scene, size, schemes, outputDirectory: OUTPUT_DIRECTORY };
      screenshots.push(...(await captureScene(driver, options)));
    } catch (error) {
      console.error(`Scene ${scene.name} failed at ${sizeLabel}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  if (screenshots.length === 0) return;

  const filePath = path.join(SHEETS_DIRECTORY, `${feature.name}.${sizeLabel}.png`);
  await writeContactSheet(driver.browser, { screenshots, width: size.width, filePath });
  console.log(`${path.relative('.', filePath)}: ${screenshots.length} screenshots`);
}

async function captureScreenshots() {
  // Sample due dates are local times, so they are computed in the phone's zone.
  process.env.TZ = TIME_ZONE;
  const { filters, sizes, schemes } = parseOptions();
  const features = await loadFeatures(filters);
  await mkdir(SHEETS_DIRECTORY, { recursive: true });

  const driver = await startPreviewDriver();
  try {
    for (const feature of features) {
      await Promise.all(sizes.map((size) => captureFeature(driver, { feature, size, schemes })));
    }
  } finally {
    await driver.stop();
  }
}

captureScreenshots().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startPreviewDriver } from '../../test/helpers/preview';
import { TIME_ZONE } from '../../test/helpers/preview/phone';
import { captureScene, formatDisplayLabel } from './captureScene';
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

function parseTextScale(text) {
  const textScale = Number(text);
  if (!(textScale > 0)) throw new Error(`--text-scale must be a positive number, got "${text}".`);
  return textScale;
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true, default: ['390x844', '320x568'] },
      scheme: { type: 'string', multiple: true, default: SCHEMES },
      'text-scale': { type: 'string', multiple: true, default: ['1'] },
    },
  });
  if (!values.scheme.every((scheme) => SCHEMES.includes(scheme))) {
    throw new Error(`--scheme must be light or dark, got "${values.scheme}".`);
  }
  return {
    filters: positionals,
    sizes: values.size.map(parseSize),
    schemes: values.scheme,
    textScales: values['text-scale'].map(parseTextScale),
  };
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

function reportFailure(scene, size, message) {
  console.error(`Scene ${scene.name} at ${formatDisplayLabel(size)}: ${message}`);
  process.exitCode = 1;
}

async function captureFeature(driver, { feature, size, schemes, textScales }) {
  const featureScreenshots = [];
  for (const scene of feature.scenes) {
    try {
      const options = { scene, size, schemes, textScales, outputDirectory: OUTPUT_DIRECTORY };
      const { screenshots, problems } = await captureScene(driver, options);
      featureScreenshots.push(...screenshots);
      for (const problem of problems) reportFailure(scene, size, problem);
    } catch (error) {
      reportFailure(scene, size, error.message);
    }
  }
  if (featureScreenshots.length === 0) return;

  for (const textScale of textScales) {
    const screenshots = featureScreenshots.filter((shot) => shot.textScale === textScale);
    const fileName = `${feature.name}.${formatDisplayLabel(size, textScale)}.png`;
    const filePath = path.join(SHEETS_DIRECTORY, fileName);
    await writeContactSheet(driver.browser, { screenshots, width: size.width, filePath });
    console.log(`${path.relative('.', filePath)}: ${screenshots.length} screenshots`);
  }
}

async function captureScreenshots() {
  // Sample due dates are local times, so they are computed in the phone's zone.
  process.env.TZ = TIME_ZONE;
  const { filters, sizes, ...options } = parseOptions();
  const features = await loadFeatures(filters);
  await mkdir(SHEETS_DIRECTORY, { recursive: true });

  const driver = await startPreviewDriver();
  try {
    for (const feature of features) {
      await Promise.all(sizes.map((size) => captureFeature(driver, { ...options, feature, size })));
    }
  } finally {
    await driver.stop();
  }
}

captureScreenshots().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

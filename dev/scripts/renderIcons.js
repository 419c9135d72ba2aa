import { readFileSync } from 'node:fs';
import path from 'node:path';

import { darkColors, lightColors } from '../../src/ui/theme';
import { launchChromium } from '../../test/helpers/chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const LOGO_SIZE = 96;

const [, TILE, MARK] = /(<rect[^>]*>)(.*)<\/svg>/s.exec(
  readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8'),
);

function scaleAboutCenter(markup, scale) {
  return `<g transform="scale(${scale})" transform-origin="48 48">${markup}</g>`;
}

/** Returns the mark in white alone, with its tick cut out. */
function createSilhouette(scale) {
  const mask = MARK.replaceAll(lightColors.primary, '#000').replaceAll('#FFC46B', '#fff');
  return `<mask id="mark">${scaleAboutCenter(mask, scale)}</mask>
    <rect width="96" height="96" fill="#fff" mask="url(#mark)"/>`;
}

// A launcher shows the middle 72 of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;

const ICONS = [
  // iOS rounds the corners itself, and the App Store refuses transparency.
  { name: 'icon', size: 1024, markup: TILE.replace(/ rx="\d+"/, '') + MARK, isOpaque: true },
  { name: 'adaptive-icon', size: 1024, markup: scaleAboutCenter(MARK, ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', size: 1024, markup: createSilhouette(ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, markup: createSilhouette(1.4) },
  { name: 'splash-icon', size: 1024, markup: TILE + MARK },
  {
    name: 'splash-icon-dark',
    size: 1024,
    markup: (TILE + MARK).replaceAll(lightColors.primary, darkColors.primarySoft),
  },
];

async function renderIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { name, size, markup, isOpaque } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" fill="none">${markup}</svg>`,
    );
    const filePath = path.join(ASSETS_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: filePath, omitBackground: !isOpaque });
  }
  await browser.close();
}

renderIcons();

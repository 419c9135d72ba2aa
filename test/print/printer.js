import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const FONT_NAMES_BY_WEIGHT = { 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };

export const FONT_FACES = Object.entries(FONT_NAMES_BY_WEIGHT).map(([weight, name]) => ({
  weight: Number(weight),
  base64: readFileSync(
    require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
    'base64',
  ),
}));

/** Opens `html` in a new tab of `browser`, and returns the result of `action` on that tab. */
export async function withDocument(browser, html, action) {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    await page.evaluate(() => document.fonts.ready);
    return await action(page);
  } finally {
    await page.close();
  }
}

/** @returns {Promise<Buffer>} The PDF, with the page size that the document asks for. */
export function printDocument(browser, { html }) {
  return withDocument(browser, html, (page) => page.pdf({ preferCSSPageSize: true }));
}

/** Returns the text of each page in drawing order, with single spaces between words and lines. */
export function extractPageTexts(pdf) {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
}

/** Returns the size of the first page, in whole points. */
export function readPageSize(pdf) {
  const info = execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });
  const [, width, height] = info.match(/Page size:\s+([\d.]+) x ([\d.]+)/);
  return { width: Math.round(width), height: Math.round(height) };
}

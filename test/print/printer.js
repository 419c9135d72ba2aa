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

function runPdfToText(pdf, options) {
  return execFileSync('pdftotext', [...options, '-', '-'], { input: pdf, encoding: 'utf8' });
}

/** Returns the text of each page in drawing order, with single spaces between words and lines. */
export function extractPageTexts(pdf) {
  return runPdfToText(pdf, ['-raw'])
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
}

/** Returns the size of the first page, in whole points. */
export function readPageSize(pdf) {
  const markup = runPdfToText(pdf, ['-bbox', '-l', '1']);
  const [, width, height] = markup.match(/<page width="([\d.]+)" height="([\d.]+)"/);
  return { width: Math.round(width), height: Math.round(height) };
}

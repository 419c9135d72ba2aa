import { readFile } from 'node:fs/promises';

const COLUMN_COUNT = 6;
const GAP = 16;

const STYLE = `
  body { margin: 0; background: #c9ced6; font: 600 14px sans-serif; }
  main { display: inline-grid; gap: ${GAP}px; padding: ${GAP}px; }
  figure { margin: 0; }
  figcaption { padding-bottom: 4px; }
  img { display: block; }
`;

async function renderFigure({ filePath, caption }, width) {
  const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
  const image = `<img width="${width}" src="${source}">`;
  return `<figure style="width: ${width}px"><figcaption>${caption}</figcaption>${image}</figure>`;
}

/** Writes one image that shows `screenshots` in a grid, each `width` pixels wide. */
export async function writeContactSheet(browser, { screenshots, width, filePath }) {
  const figures = await Promise.all(screenshots.map((shot) => renderFigure(shot, width)));
  const columns = `repeat(${Math.min(COLUMN_COUNT, figures.length)}, auto)`;
  const page = await browser.newPage({
    viewport: { width: COLUMN_COUNT * (width + GAP) + GAP, height: 600 },
  });
  await page.setContent(
    `<style>${STYLE}</style><main style="grid-template-columns: ${columns}">${figures.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: filePath });
  await page.close();
}

import { buildFlowchartDocument } from '../../src/pdf/flowchartDocument';
import { buildListDocument } from '../../src/pdf/listDocument';
import { launchChromium } from '../helpers/chromium';
import { createDocumentOptions, generateDocumentOptions } from './documentOptions';
import { extractPageTexts, FONT_FACES, printDocument, readPageSize, withDocument } from './printer';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

describe.each([
  ['flowchart', buildFlowchartDocument],
  ['list', buildListDocument],
])('the printed %s', (_, buildDocument) => {
  async function printTitle(title) {
    const options = createDocumentOptions({ tasks: [{ title }], fontFaces: FONT_FACES });
    return extractPageTexts(await printDocument(browser, buildDocument(options))).join(' ');
  }

  describe.each([5, 40, 300])('of %i tasks', (taskCount) => {
    const options = generateDocumentOptions(taskCount, { fontFaces: FONT_FACES });
    const printable = buildDocument(options);
    let pdf;

    beforeAll(async () => {
      pdf = await printDocument(browser, printable);
    });

    test('holds every title in full', () => {
      const text = extractPageTexts(pdf).join(' ');
      const titles = options.graph.tasks.map(({ title }) => title);
      expect(titles.filter((title) => !text.includes(title))).toEqual([]);
    });

    test('has the project, date, legend and page number on every page', () => {
      const pageTexts = extractPageTexts(pdf);
      pageTexts.forEach((text, index) => {
        expect(text).toContain('New kitchen Monday 11 January 2027');
        expect(text).toContain('Ready Waiting Delegated');
        expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
      });
    });

    test('has the page size that the document states', () => {
      expect(readPageSize(pdf)).toEqual({ width: printable.width, height: printable.height });
    });
  });

  test.each(['<b>&"😀', 'A -> B (3x4)'])('shows the title %s as typed', async (title) => {
    expect(await printTitle(title)).toContain(title);
  });

  test('holds a title of 200 characters in full', async () => {
    const title = 'Ask about the tiles '.repeat(10).trim();
    expect(await printTitle(title)).toContain(title);
  });
});

test('no text that Chromium draws in Inter leaves its node', async () => {
  const titles = [
    'W'.repeat(60),
    'il'.repeat(60),
    'Überprüfung der Maßnahmen für die Küche',
    'Шкафы и широкие ящики для кухни и ванной',
    'Παραγγελία ντουλαπιών για την κουζίνα',
    '1234567890 @#%& 1234567890 @#%& 1234567890',
  ];
  const tasks = titles.flatMap((title) => [
    { title },
    { title, delegated: true, delegatedTo: title },
  ]);
  const { html } = buildFlowchartDocument(createDocumentOptions({ tasks, fontFaces: FONT_FACES }));
  const rightEdges = await withDocument(browser, html, (page) =>
    page.$$eval('svg svg text[x="12"], svg svg text[x="28"]', (texts) =>
      texts.map((text) => text.getBBox().x + text.getBBox().width),
    ),
  );
  expect(rightEdges).toHaveLength(3 * tasks.length);
  expect(Math.max(...rightEdges)).toBeLessThan(140);
});

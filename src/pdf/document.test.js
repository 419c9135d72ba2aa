import { createDocumentOptions } from '../../test/print/documentOptions';
import { buildFlowchartDocument } from './flowchartDocument';
import { buildListDocument } from './listDocument';

const MARKUP = '</title><b>&"';

function countMatches(html, text) {
  return html.split(text).length - 1;
}

function countFlowchartPages(project) {
  return countMatches(buildFlowchartDocument(createDocumentOptions(project)).html, '<section');
}

describe.each([
  ['flowchart', buildFlowchartDocument, { width: 842, height: 595, fileName: 'New kitchen.pdf' }],
  ['list', buildListDocument, { width: 595, height: 842, fileName: 'New kitchen list.pdf' }],
])('the %s document', (_, buildDocument, expectedProperties) => {
  const buildHtml = (project) => buildDocument(createDocumentOptions(project)).html;

  test('is A4 and named after the project', () => {
    expect(buildDocument(createDocumentOptions({ tasks: [{}] }))).toMatchObject(expectedProperties);
  });

  test("escapes all of the user's text", () => {
    const html = buildHtml({
      tasks: [{ title: MARKUP, tagIds: ['tag'] }, { delegated: true, delegatedTo: MARKUP }, {}],
      links: [[0, 2]],
      project: { name: MARKUP, color: '#6FD0D1' },
      tags: [{ id: 'tag', name: MARKUP }],
      filter: { tagIds: ['tag'], isCompletedHidden: false },
    });
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;/title&gt;&lt;b&gt;&amp;&quot;');
  });

  test('leaves out hidden tasks', () => {
    const tasks = [{ title: 'Set the budget', status: 'done' }, { title: 'Measure' }];
    const html = buildHtml({ tasks, filter: { tagIds: [], isCompletedHidden: true } });
    expect(html).not.toContain('Set the budget');
    expect(html).toContain('Completed tasks hidden');
  });

  test('dims the tasks that the tag filter does not match', () => {
    const tasks = [{ tagIds: ['paint'] }, { tagIds: ['weekend'] }, {}];
    const html = buildHtml({ tasks, filter: { tagIds: ['paint'], isCompletedHidden: false } });
    expect(countMatches(html, 'opacity="0.22"')).toBe(2);
    expect(html).toContain('Highlighted: Paint');
  });

  test('gives a due date as a date, not as "Today"', () => {
    expect(buildHtml({ tasks: [{ dueAt: '2027-01-11T16:30:00.000Z' }] })).toContain('Mon 11 Jan');
  });

  test('says so when the project is empty', () => {
    expect(buildHtml({ tasks: [] })).toContain('No tasks yet.');
  });
});

describe('flowchart pages', () => {
  const createSpan = (x, y) => ({ tasks: [{ position: { x: 0, y: 0 } }, { position: { x, y } }] });

  test('a flowchart of 2×2 pages is scaled onto one', () => {
    expect(countFlowchartPages(createSpan(2 * 842 - 148, 2 * 595 - 68))).toBe(1);
  });

  test.each([
    ['wider', 2 * 842 - 147, 0],
    ['taller', 0, 2 * 595 - 67],
  ])('a %s one is split', (_, x, y) => {
    expect(countFlowchartPages(createSpan(x, y))).toBe(2);
  });

  test('pages without a task are skipped', () => {
    expect(countFlowchartPages({ ...createSpan(50_000, 50_000), links: [[0, 1]] })).toBe(2);
  });

  test('the full title of an abbreviated node shares its page when there is room', () => {
    expect(countFlowchartPages({ tasks: [{ title: 'Long title '.repeat(15) }] })).toBe(1);
  });
});

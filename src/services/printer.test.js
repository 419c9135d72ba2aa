import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPrinter } from './printer';

jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../ui/fontAssets', () => ({
  fontAssets: { Inter_500Medium: 'medium', Inter_600SemiBold: 'semibold', Inter_700Bold: 'bold' },
}));
jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async (moduleId) => [{ localUri: `file:///cache/${moduleId}.ttf` }] },
}));

// As in the native module: `move` is asynchronous, `move` and `rename` update `uri`, and creating or
// deleting a directory throws when that is already its state.
jest.mock('expo-file-system', () => {
  const files = new Map();

  class Directory {
    constructor(parent, name) {
      this.uri = `${parent.uri}${name}/`;
    }
    get exists() {
      return files.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      files.set(this.uri, null);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
  }

  function relocate(file, uri) {
    if (files.has(uri)) throw new Error(`${uri} already exists`);
    files.set(uri, files.get(file.uri));
    files.delete(file.uri);
    file.uri = uri;
  }

  class File {
    constructor(uri) {
      this.uri = uri;
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    async base64() {
      return btoa(files.get(this.uri));
    }
    async move(directory) {
      await Promise.resolve();
      if (!directory.exists) throw new Error(`${directory.uri} does not exist`);
      relocate(this, directory.uri + this.name);
    }
    rename(name) {
      relocate(this, this.uri.replace(/[^/]+$/, encodeURIComponent(name)));
    }
  }

  return { mockFiles: files, Directory, File, Paths: { cache: { uri: 'file:///cache/' } } };
});

const DOCUMENT = { html: '<p>Plan</p>', width: 842, height: 595, fileName: 'Kitchen [2027].pdf' };
const PDF_URI = 'file:///cache/pdf/random-1.pdf/Kitchen%20%5B2027%5D.pdf';

const { mockFiles } = jest.requireMock('expo-file-system');
const printer = createPrinter();

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = `file:///cache/Print/random-${printToFileAsync.mock.calls.length}.pdf`;
    mockFiles.set(uri, html);
    return { uri, numberOfPages: 1 };
  });
});

test('the PDF has the page size of the document instead of US Letter, and no margins', async () => {
  await printer.createPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 842,
    height: 595,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
  });
});

test('the share sheet receives a PDF with the name of the document', async () => {
  await printer.sharePdf(await printer.createPdf(DOCUMENT));

  expect(shareAsync).toHaveBeenCalledWith(
    PDF_URI,
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
});

test('a second export replaces the first', async () => {
  await printer.createPdf(DOCUMENT);

  await printer.createPdf({ ...DOCUMENT, html: '<p>New plan</p>' });

  expect([...mockFiles.values()].filter(Boolean)).toEqual(['<p>New plan</p>']);
});

test('overlapping exports of one project keep their own content', async () => {
  const pdfs = await Promise.all(
    ['first', 'second'].map((html) => printer.createPdf({ ...DOCUMENT, html })),
  );

  expect(pdfs.map(({ uri }) => mockFiles.get(uri))).toEqual(['first', 'second']);
});

test.each([
  ['landscape', { width: 842, height: 595 }],
  ['portrait', { width: 595, height: 842 }],
])('the print dialog receives the finished PDF in %s', async (orientation, pageSize) => {
  await printer.printPdf(await printer.createPdf({ ...DOCUMENT, ...pageSize }));

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI, orientation });
});

test('closing the iOS print dialog is not a failure', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printer.printPdf({ uri: PDF_URI })).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
  printAsync.mockRejectedValue(error);

  await expect(printer.printPdf({ uri: PDF_URI })).rejects.toBe(error);
});

test('the fonts are read from their local files as base64', async () => {
  for (const name of ['medium', 'semibold', 'bold'])
    mockFiles.set(`file:///cache/${name}.ttf`, name);

  expect(await printer.loadFontFaces()).toEqual([
    { weight: 500, base64: btoa('medium') },
    { weight: 600, base64: btoa('semibold') },
    { weight: 700, base64: btoa('bold') },
  ]);
});

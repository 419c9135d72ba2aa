import { loadDocumentFonts } from '../../src/services/documentFonts';

async function fetchBase64(uri) {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function openPrintWindow(url) {
  const printWindow = window.open(url);
  if (printWindow === null) throw new Error('window.open was blocked: allow pop-ups to print.');
  printWindow.addEventListener('load', () =>
    printWindow.document.fonts.ready.then(() => printWindow.print()),
  );
}

/** The browser's print dialog stands in for both the printer and the share sheet. */
export function createBrowserPrinter() {
  return {
    loadFontFaces: () => loadDocumentFonts(fetchBase64),
    createPdf: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    printPdf: openPrintWindow,
    sharePdf: openPrintWindow,
  };
}

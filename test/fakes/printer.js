/** Its PDF is the document that it was given, so that a test can read the HTML. */
export function createFakePrinter() {
  const printedDocuments = [];
  const sharedDocuments = [];
  return {
    printedDocuments,
    sharedDocuments,
    loadFontFaces: async () => [],
    createPdf: async (document) => document,
    async printPdf(document) {
      printedDocuments.push(document);
    },
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
  };
}

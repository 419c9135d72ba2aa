import { Directory, File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { loadDocumentFonts } from './documentFonts';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The code with which iOS rejects when the print dialog is closed without printing. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** The previous PDF is deleted only now, because Android reads it after the dialog has returned. */
function resetOutputDirectory() {
  const directory = new Directory(Paths.cache, 'pdf');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function createPdf({ html, width, height, fileName }) {
  const outputDirectory = resetOutputDirectory();
  const { uri } = await printToFileAsync({ html, width, height, margins: NO_MARGINS });
  const file = new File(uri);
  // A cancelled export runs to its end, so each one has a directory with the file's random name.
  const directory = new Directory(outputDirectory, file.name);
  directory.create();
  await file.move(directory);
  // `rename` encodes the name. `new File` leaves "[" and "]" unencoded, which Android refuses.
  file.rename(fileName);
  return { uri: file.uri, fileName, isLandscape: width > height };
}

// Android's dialog ignores the page size of HTML, so it receives the finished PDF.
async function printPdf({ uri, isLandscape }) {
  const orientation = isLandscape ? Orientation.landscape : Orientation.portrait;
  try {
    await printAsync({ uri, orientation });
  } catch (error) {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  }
}

function sharePdf({ uri, fileName }) {
  return shareAsync(uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
}

/**
 * `createPdf` takes a document of `src/pdf`, and resolves to the argument of `printPdf` and
 * `sharePdf`. Those two also resolve when the user cancels.
 */
export function createPrinter() {
  return {
    loadFontFaces: () => loadDocumentFonts((uri) => new File(uri).base64()),
    createPdf,
    printPdf,
    sharePdf,
  };
}

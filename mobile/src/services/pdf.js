// A document is `{ html, fileName, page: { width, height, margin } }`, with lengths in points.

import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { prepareSharedFile } from './sharedFiles';

// iOS rejects when the user closes the print preview, and Android when a share sheet is already open.
const IGNORED_ERROR_CODES = ['ERR_PRINT_INCOMPLETE', 'ERR_SHARING_IN_PROGRESS'];

function buildPrintOptions({ html, page: { width, height, margin } }) {
  return Platform.select({
    // iOS takes the margins as an option. Recent versions of WebKit would add those of the @page rule to them.
    ios: {
      html: `${html}<style>@page { margin: auto; }</style>`,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    },
    // Android takes the margins from the @page rule. Without `textZoom`, its WebView follows the system font size.
    android: { html, width, height, textZoom: 100 },
  });
}

async function renderFile(document) {
  const { uri } = await Print.printToFileAsync(buildPrintOptions(document));
  const file = prepareSharedFile(document.fileName);
  await new File(uri).move(file, { overwrite: true });
  return file.uri;
}

/** Renders `document` and calls `openFile(uri)`. */
async function presentDocument(document, openFile) {
  try {
    await openFile(await renderFile(document));
  } catch (error) {
    if (!IGNORED_ERROR_CODES.includes(error.code)) {
      throw error;
    }
  }
}

export const pdf = {
  sharePdf(document) {
    const options = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: document.fileName };
    return presentDocument(document, (uri) => Sharing.shareAsync(uri, options));
  },

  /** Shows the document in the system's print preview. */
  previewPdf(document) {
    return presentDocument(document, (uri) => Print.printAsync({ uri }));
  },
};

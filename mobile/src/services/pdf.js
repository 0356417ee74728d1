import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

/** A document is `{ html, fileName, page: { width, height, margin } }`, with lengths in points. */
async function printToFile({ html, fileName, page: { width, height, margin } }) {
  // Only iOS reads `margins`. Android reads the @page rule of the HTML.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await Print.printToFileAsync({ html, width, height, margins });
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

export const pdf = {
  async sharePdf(document) {
    const options = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: document.fileName };
    await Sharing.shareAsync(await printToFile(document), options);
  },

  /** Shows the document in the system's print preview. */
  async previewPdf(document) {
    await Print.printAsync({ uri: await printToFile(document) });
  },
};

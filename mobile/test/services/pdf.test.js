import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { pdf } from '../../src/services/pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(), printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Receipt</p>', fileName: 'R-000001.pdf', page: { width: 595, height: 842, margin: 42 } };

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

async function printToFile({ html }) {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(html);
  return { uri: file.uri };
}

beforeEach(() => {
  Print.printAsync.mockReset();
  Sharing.shareAsync.mockReset();
  Print.printToFileAsync.mockReset().mockImplementation(printToFile);
});

test('the page gets its size, and its margins from one source', async () => {
  const expectedOptions = {
    ios: {
      html: '<p>Receipt</p><style>@page { margin: auto; }</style>',
      margins: { top: 42, right: 42, bottom: 42, left: 42 },
    },
    android: { html: '<p>Receipt</p>', textZoom: 100 },
  };

  await pdf.sharePdf(DOCUMENT);

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...expectedOptions[Platform.OS],
  });
});

test('the share sheet gets a PDF under the name of the document', async () => {
  await pdf.sharePdf(DOCUMENT);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, 'shared/R-000001.pdf').uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('sharing again replaces the earlier file', async () => {
  await pdf.sharePdf(DOCUMENT);

  await pdf.sharePdf({ ...DOCUMENT, html: '<p>VOID</p>' });

  expect(await new File(Paths.cache, 'shared/R-000001.pdf').text()).toContain('<p>VOID</p>');
});

test('a share sheet that is already open is no error', async () => {
  Sharing.shareAsync.mockRejectedValue(createNativeError('ERR_SHARING_IN_PROGRESS'));

  await expect(pdf.sharePdf(DOCUMENT)).resolves.toBeUndefined();
});

test('a rendering failure rejects, and the next share works', async () => {
  Print.printToFileAsync.mockRejectedValueOnce(createNativeError('ERR_PDF_WRITE'));
  await expect(pdf.sharePdf(DOCUMENT)).rejects.toMatchObject({ code: 'ERR_PDF_WRITE' });

  await pdf.sharePdf(DOCUMENT);

  expect(Sharing.shareAsync).toHaveBeenCalledTimes(1);
});

test('the print preview gets the rendered file', async () => {
  await pdf.previewPdf(DOCUMENT);

  expect(Print.printAsync).toHaveBeenCalledWith({ uri: new File(Paths.cache, 'shared/R-000001.pdf').uri });
});

test('closing the print preview is no error', async () => {
  Print.printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(pdf.previewPdf(DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  Print.printAsync.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));

  await expect(pdf.previewPdf(DOCUMENT)).rejects.toMatchObject({ code: 'ERR_PRINTING_JOB_FAILED' });
});

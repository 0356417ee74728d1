import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { csvFiles } from '../../src/services/csvFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = {
  url: 'https://api.example/exports/orders.csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'orders-2027-01-08.csv',
};

beforeEach(() => Sharing.shareAsync.mockReset());

test('the download sends the headers and replaces an earlier file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue();

  await csvFiles.downloadAndShare(EXPORT);

  expect(download).toHaveBeenLastCalledWith(EXPORT.url, expect.any(File), {
    headers: EXPORT.headers,
    idempotent: true,
  });
});

test('the share sheet gets a CSV file from the directory that signing out deletes', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue();

  await csvFiles.downloadAndShare(EXPORT);

  expect(Sharing.shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(/\/shared\/orders-2027-01-08\.csv$/),
    { mimeType: 'text/csv' },
  ]);
});

test('an interrupted download is not shared', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('unexpected end of stream'));

  await expect(csvFiles.downloadAndShare(EXPORT)).rejects.toMatchObject({ code: 'download_failed' });

  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test('shareText writes the text to the file that it shares', async () => {
  const write = jest.spyOn(File.prototype, 'write').mockReturnValue();

  await csvFiles.shareText({ text: 'Row,Reason', fileName: 'rows.csv' });

  expect(write).toHaveBeenCalledWith('Row,Reason');
  expect(Sharing.shareAsync.mock.lastCall[0]).toBe(write.mock.contexts[0].uri);
});

import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';

import { imageCache } from '../../src/services/imageCache';
import { mediaFiles } from '../../src/services/mediaFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const UPLOAD = { filePath: 'user/uploads/1/file.mov', url: 'https://api.example/file', contentType: 'video/quicktime' };

afterEach(() => jest.restoreAllMocks());

function createCacheFile() {
  const file = new File(Paths.cache, randomUUID());
  file.write('12345');
  return file.uri;
}

function mockUploadResponse(status, body = '') {
  return jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status, body });
}

test('getSizeBytes measures the file', async () => {
  expect(await mediaFiles.getSizeBytes(createCacheFile())).toBe(5);
});

test('moveToDocumentDirectory moves a file from the cache to the document directory', async () => {
  const uri = createCacheFile();

  await mediaFiles.moveToDocumentDirectory(uri, 'user/uploads/moved/file.jpg');

  expect(new File(uri).exists).toBe(false);
  expect(await new File(Paths.document, 'user/uploads/moved/file.jpg').text()).toBe('12345');
});

test('moveToDocumentDirectory rejects when the asynchronous move fails', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('disk full'));

  await expect(mediaFiles.moveToDocumentDirectory(createCacheFile(), UPLOAD.filePath)).rejects.toThrow('disk full');
});

test('deleteDirectory deletes its files, and can be repeated', async () => {
  await mediaFiles.moveToDocumentDirectory(createCacheFile(), UPLOAD.filePath);

  await mediaFiles.deleteDirectory('user/uploads');
  await mediaFiles.deleteDirectory('user/uploads');

  expect(new File(await mediaFiles.getUri(UPLOAD.filePath)).exists).toBe(false);
});

test('uploadFile sends a background PUT with the content type as a header', async () => {
  const upload = mockUploadResponse(200);

  await mediaFiles.uploadFile(UPLOAD);

  expect(upload.mock.lastCall).toMatchObject([
    UPLOAD.url,
    { httpMethod: 'PUT', sessionType: 'background', headers: { 'Content-Type': 'video/quicktime' } },
  ]);
});

test('uploadFile reports progress as a fraction', async () => {
  const upload = mockUploadResponse(200);
  const onProgress = jest.fn();
  await mediaFiles.uploadFile({ ...UPLOAD, onProgress });

  upload.mock.lastCall[1].onProgress({ bytesSent: 50, totalBytes: 200 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  [500, '{"code":"internal"}', { code: 'internal', details: { status: 500 } }],
  [422, '{"code":"validation","fieldErrors":{"a":"b"}}', { code: 'validation', details: { fieldErrors: { a: 'b' } } }],
  [502, '<html>Bad Gateway</html>', { code: 'offline' }],
])('uploadFile rejects when the native upload resolves with status %d', async (status, body, expectedError) => {
  mockUploadResponse(status, body);

  await expect(mediaFiles.uploadFile(UPLOAD)).rejects.toMatchObject(expectedError);
});

test('uploadFile reports a broken connection as offline', async () => {
  jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('The network connection was lost'));

  await expect(mediaFiles.uploadFile(UPLOAD)).rejects.toMatchObject({ code: 'offline' });
});

test('shareFile shares a named copy with its MIME type, and keeps the original', async () => {
  const uri = createCacheFile();

  await mediaFiles.shareFile({ uri, fileName: 'Order-7-photo-1.jpg', contentType: 'image/jpeg' });

  expect(Sharing.shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(/\/Order-7-photo-1\.jpg$/),
    { mimeType: 'image/jpeg' },
  ]);
  expect(new File(uri).exists).toBe(true);
});

test('shareFile downloads a signed URL, so that the token is never shared', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue();
  const uri = 'https://api.example/file.mp4?token=secret';

  await mediaFiles.shareFile({ uri, fileName: 'Order-7-video-1.mp4', contentType: 'video/mp4' });

  expect(download.mock.lastCall[0]).toBe(uri);
  expect(Sharing.shareAsync.mock.lastCall[0]).toMatch(/^file:.*\/Order-7-video-1\.mp4$/);
});

test('deleteSharedCopies deletes what shareFile copied', async () => {
  await mediaFiles.shareFile({ uri: createCacheFile(), fileName: 'photo.jpg', contentType: 'image/jpeg' });

  await mediaFiles.deleteSharedCopies();

  expect(new File(Sharing.shareAsync.mock.lastCall[0]).exists).toBe(false);
});

function createPickedFile(contentType) {
  jest.spyOn(File.prototype, 'type', 'get').mockReturnValue(contentType);
  const file = new File(Paths.cache, 'ImagePicker', randomUUID());
  file.create({ intermediates: true });
  return file;
}

test('deleteSharedCopies deletes the original of a picked video', async () => {
  const video = createPickedFile('video/quicktime');

  await mediaFiles.deleteSharedCopies();

  expect(video.exists).toBe(false);
});

test('deleteSharedCopies keeps a captured photo that is not queued yet', async () => {
  const photo = createPickedFile('image/jpeg');

  await mediaFiles.deleteSharedCopies();

  expect(photo.exists).toBe(true);
});

test.each([
  ['/data/cache/abc', 'file:///data/cache/abc'],
  [null, null],
])('imageCache converts the cache path %s to %s', async (cachePath, expectedUri) => {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(cachePath);

  expect(await imageCache.findImageUri('media-id')).toBe(expectedUri);
});

test('imageCache deletes images from memory and from disk', async () => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await imageCache.deleteImages();

  expect(clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

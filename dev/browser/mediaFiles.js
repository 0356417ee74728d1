import { putContent } from '../putContent.js';

// The Cache API keeps files across reloads, as the phone's document directory does.
const openFileCache = () => caches.open('media-files');
const readUri = async (uri) => (await fetch(uri)).blob();
const readFile = async (filePath) => (await (await openFileCache()).match(`/${filePath}`)).blob();

export const mediaFiles = {
  getSizeBytes: async (uri) => (await readUri(uri)).size,

  getUri: async (filePath) => URL.createObjectURL(await readFile(filePath)),

  moveToDocumentDirectory: async (uri, filePath) =>
    (await openFileCache()).put(`/${filePath}`, new Response(await readUri(uri))),

  deleteCacheFile: async (uri) => URL.revokeObjectURL(uri),

  async deleteDirectory(directoryPath) {
    const cache = await openFileCache();
    const requests = (await cache.keys()).filter(({ url }) => new URL(url).pathname.startsWith(`/${directoryPath}/`));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

  uploadFile: async ({ filePath, ...options }) => putContent(await readFile(filePath), options),

  /** Downloads the file in place of the share sheet. */
  async shareFile({ uri, fileName }) {
    const href = URL.createObjectURL(await readUri(uri));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  // A download belongs to the user, so there are no copies to delete.
  deleteSharedCopies: async () => {},
};

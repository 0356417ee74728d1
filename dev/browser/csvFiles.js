/** Saves the file as a browser download in place of the share sheet. */
function saveDownload(blob, fileName) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const csvFiles = {
  async downloadAndShare({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned ${response.status}`);
    }
    saveDownload(await response.blob(), fileName);
  },

  shareText: async ({ text, fileName }) => saveDownload(new Blob([text]), fileName),
};

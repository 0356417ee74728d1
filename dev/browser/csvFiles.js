/** Saves the file as a browser download in place of the share sheet. */
async function downloadAndShare({ url, headers, fileName }) {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned ${response.status}`);
  }
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const csvFiles = { downloadAndShare };

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readBody } from './apiClient.js';
import sampleDirectory from './importSamples/directory.cjs';

export function readImportSample(fileName) {
  return readFileSync(path.join(sampleDirectory, fileName));
}

/** `content` is a string or a Buffer. */
export function postImport(client, content, query = {}) {
  return client.post('/imports/customers', Buffer.from(content)).type('application/octet-stream').query(query);
}

export function importFile(client, content = readImportSample('shop-sheet.csv'), query = {}) {
  return readBody(postImport(client, content, query));
}

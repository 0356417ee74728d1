import { IMPORT_LIMITS } from '@hoistbook/domain';
import { Unzip, UnzipInflate } from 'fflate';

import { HttpError } from '../utils/errors.js';
import { createFileError, createLimitError } from './fileErrors.js';

// Deflate expands a chunk at most about 1,000 times.
const CHUNK_BYTES = 8 * 1024;

/** Inflates the archive without keeping it, because the sizes that it declares can be missing or false. */
function assertUnzippedSize(bytes) {
  let unzippedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (entry.originalSize > IMPORT_LIMITS.unzippedBytes) {
      throw createLimitError('unzippedBytes');
    }
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unzippedBytes += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (unzippedBytes > IMPORT_LIMITS.unzippedBytes) {
      throw createLimitError('unzippedBytes');
    }
  }
}

function formatCell(value) {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '').replace(/\r\n?/g, '\n');
}

/** Resolves to the `{ name, rows }` of each sheet of an .xlsx file. A row is an array of trimmed strings. */
export async function readWorkbookSheets(bytes) {
  // Each import starts a worker thread, and this library is a third of its start-up time.
  const { default: readExcelFile } = await import('read-excel-file/node');
  try {
    assertUnzippedSize(bytes);
    const sheets = await readExcelFile(Buffer.from(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((values) => values.map(formatCell)) }));
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : createFileError('This file is damaged, or isn’t an Excel workbook. Save it as CSV UTF-8 or .xlsx.');
  }
}

import { pipeline } from 'node:stream/promises';

import { buildPeriod } from '../models/periodQuery.js';
import { formatCsvHeader, formatCsvRecords, getCsvDialect } from '../utils/csv.js';

/** Yields one chunk for each batch. A chunk for each row would spend most of the time in compression calls. */
async function* iterateCsvChunks({ db, company, query }, { readBatches, columns }) {
  const dialect = getCsvDialect(query.locale ?? 'en-US');
  const cellGetters = Object.values(columns);
  yield formatCsvHeader(Object.keys(columns), dialect);
  for await (const rows of readBatches(db, buildPeriod(company, query))) {
    const records = rows.map((row) => cellGetters.map((getCell) => getCell(row, company)));
    yield formatCsvRecords(records, dialect);
  }
}

/** Streams one of EXPORT_FILES. A failure destroys the connection, so a client cannot take a part for the whole file. */
export async function sendExportFile(context, exportFile) {
  const { response } = context;
  response.attachment(exportFile.fileName);
  try {
    await pipeline(iterateCsvChunks(context, exportFile), response);
  } catch (error) {
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) {
      throw error;
    }
  }
}

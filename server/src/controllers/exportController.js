import { pipeline } from 'node:stream/promises';

import { createCsvStream } from '../utils/csv.js';

async function* iterateCsvRecords({ db, company }, { iterateRows, columns }) {
  const cellGetters = Object.values(columns);
  for await (const row of iterateRows(db, company)) {
    yield cellGetters.map((getCell) => getCell(row, company));
  }
}

/** Streams one of EXPORT_FILES. A failure destroys the connection, so a client cannot take a part for the whole file. */
export async function sendExportFile(context, exportFile) {
  const { response } = context;
  response.attachment(exportFile.fileName);
  try {
    await pipeline(iterateCsvRecords(context, exportFile), createCsvStream(Object.keys(exportFile.columns)), response);
  } catch (error) {
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) {
      throw error;
    }
  }
}

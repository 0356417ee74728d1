import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@hoistbook/domain';
import Papa from 'papaparse';

import { requireSync, sendRequest } from '../sync/directRequests';
import { synchronizeRecords } from '../sync/synchronizeRecords';
import { createFieldError } from '../utils/AppError';

const LONG_REQUEST = { timeout: 5 * 60_000, retryCount: 0 };
const PULL_INTERVAL_MS = 500;

/** Resolves to the chosen file's `{ name, content }`, or null. */
export function pickImportFile() {
  return async (dispatch, getState, { services }) => {
    const file = await services.filePicker.pickFile({ maxBytes: IMPORT_LIMITS.fileBytes });
    if (file && !file.content) {
      throw createFieldError('file', IMPORT_LIMIT_MESSAGES.fileBytes);
    }
    return file;
  };
}

function sendFile({ file, mapping, sheetName }, { isPreview }) {
  return async (dispatch) => {
    // The server must know this phone's new customers, or it would add them again.
    await dispatch(requireSync());
    return dispatch(
      sendRequest({
        ...LONG_REQUEST,
        method: 'POST',
        url: '/imports/customers',
        params: { isPreview, sheetName, mapping: JSON.stringify(mapping) },
        headers: { 'Content-Type': 'application/octet-stream' },
        data: file.content,
      }),
    );
  };
}

/** `source` is `{ file, mapping?, sheetName? }`. */
export function previewImport(source) {
  return sendFile(source, { isPreview: true });
}

/** Pulls the new records while the server adds them, so that the cache shows the progress. */
export function runImport(source) {
  return async (dispatch, getState, { services }) => {
    const resultPromise = dispatch(sendFile(source, { isPreview: false }));
    const endPromise = Promise.allSettled([resultPromise]).then(() => true);
    const waitForInterval = () =>
      new Promise((resolve) => services.timers.setTimeout(() => resolve(false), PULL_INTERVAL_MS));
    let hasEnded = false;
    while (!hasEnded) {
      hasEnded = await Promise.race([endPromise, waitForInterval()]);
      await dispatch(synchronizeRecords());
    }
    return resultPromise;
  };
}

export function fetchRecentImports() {
  return async (dispatch) => (await dispatch(sendRequest({ url: '/imports' }))).items;
}

export function undoImport(importId) {
  return async (dispatch) => {
    // This phone's waiting changes can use imported records, which must then stay.
    await dispatch(requireSync());
    const result = await dispatch(sendRequest({ ...LONG_REQUEST, method: 'DELETE', url: `/imports/${importId}` }));
    await dispatch(synchronizeRecords());
    return result;
  };
}

/** Shares the rows under the file's own headers, so that they can be corrected and imported. */
export function shareProblemRows({ columns, problemRows }) {
  return (dispatch, getState, { services }) => {
    const rows = problemRows.map(({ rowNumber, problems, cells }) => [
      rowNumber,
      problems.map(({ message }) => message).join(' '),
      ...columns.map(({ index }) => cells[index]),
    ]);
    const headers = ['Row', 'Reason', ...columns.map(({ header }) => header)];
    // A spreadsheet would run a formula, and drop a phone number's leading zero.
    const text = Papa.unparse([headers, ...rows], { escapeFormulae: /^([=+\-@\t\r]|0\d+$|\d{9,}$)/ });
    return services.csvFiles.shareText({ text: `\ufeff${text}`, fileName: 'rows-to-check.csv' });
  };
}

// The most recently fetched report summaries stay on the phone, so that Reports shows figures at once and offline.

import { compareStrings } from '@hoistbook/domain';

import { readOptionalValue, serializeValue } from '../storage/storedValues';
import { sendRequest } from '../sync/directRequests';

const MAX_STORED_SUMMARY_COUNT = 20;

// The key starts with the cache's key, so that the summaries are deleted together with the company's cache.
const selectValueKey = (state) => `${state.cache.cacheKey}:reports`;

export function isSamePeriod(left, right) {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

/** Keeps the newest summary of each period, because responses can arrive in any order. */
export function listLatestSummaries(summaries) {
  const newestFirst = [...summaries].sort((left, right) => compareStrings(right.generatedAt, left.generatedAt));
  return newestFirst
    .filter((summary) => summary === newestFirst.find((other) => isSamePeriod(other, summary)))
    .slice(0, MAX_STORED_SUMMARY_COUNT);
}

export function readStoredSummaries() {
  return async (dispatch, getState, { services }) =>
    (await readOptionalValue(services, selectValueKey(getState()), 'reports')) ?? [];
}

/** Fetches and stores the summary of `period`, which is `{ startDate, endDate }`, and resolves to it. */
export function refreshSummary(period) {
  return async (dispatch, getState, { services }) => {
    const valueKey = selectValueKey(getState());
    const summary = await dispatch(sendRequest({ url: '/reports/summary', params: period }));
    const summaries = listLatestSummaries([summary, ...(await dispatch(readStoredSummaries()))]);
    const isCompanyStillOpen = selectValueKey(getState()) === valueKey;
    if (isCompanyStillOpen) {
      // A full phone still shows the figures. The storage service logs the error.
      await services.storage.setItem(valueKey, serializeValue(summaries, 'reports')).catch(() => {});
    }
    return summary;
  };
}

/** Resolves to `{ items, nextCursor }` of `GET /reports/<listName>`. */
export function fetchReportPage(listName, params) {
  return sendRequest({ url: `/reports/${listName}`, params });
}

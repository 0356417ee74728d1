// The most recently fetched report summaries stay on the phone, so that Reports shows figures at once and offline.

import { readOptionalValue, serializeValue } from '../storage/storedValues';
import { sendRequest } from '../sync/directRequests';

const MAX_STORED_SUMMARY_COUNT = 20;

// The key starts with the cache's key, so that the summaries are deleted together with the company's cache.
const selectValueKey = (state) => `${state.cache.cacheKey}:reports`;

export function isSamePeriod(left, right) {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

export function readStoredSummaries() {
  return async (dispatch, getState, { services }) =>
    (await readOptionalValue(services, selectValueKey(getState()), 'reports')) ?? [];
}

/** Fetches and stores the summary of `period`, which is `{ startDate, endDate }`. Resolves to all stored summaries. */
export function refreshSummary(period) {
  return async (dispatch, getState, { services }) => {
    const valueKey = selectValueKey(getState());
    const summary = await dispatch(sendRequest({ url: '/reports/summary', params: period }));
    const otherSummaries = (await dispatch(readStoredSummaries())).filter((stored) => !isSamePeriod(stored, period));
    const summaries = [summary, ...otherSummaries].slice(0, MAX_STORED_SUMMARY_COUNT);
    const isCompanyStillOpen = selectValueKey(getState()) === valueKey;
    if (isCompanyStillOpen) {
      await services.storage.setItem(valueKey, serializeValue(summaries, 'reports'));
    }
    return summaries;
  };
}

/** Resolves to `{ items, nextCursor }` of `GET /reports/<listName>`. */
export function fetchReportPage(listName, params) {
  return sendRequest({ url: `/reports/${listName}`, params });
}

import { isCompanyReadOnly } from '@hoistbook/domain';

import { updateOutbox } from './outboxStorage';

/** Returns `entries` in which `firstEntry` and its company's later rejected entries wait again. */
export function requeueEntries(entries, firstEntry) {
  return entries.map((entry) =>
    entry.rejection && entry.companyId === firstEntry.companyId && entry.sequence >= firstEntry.sequence
      ? { ...entry, rejection: null, serverErrorCount: 0 }
      : entry,
  );
}

/** Requeues the writes that were refused while `company` was read-only, if it has a plan at `serverTime`. */
export function requeueAfterRenewal({ company, serverTime }) {
  return async (dispatch, getState) => {
    const firstEntry = getState().outbox.find(
      ({ companyId, rejection }) => companyId === company.id && rejection?.details.limit === 'read_only',
    );
    if (firstEntry && !isCompanyReadOnly(company, Date.parse(serverTime))) {
      await dispatch(updateOutbox(({ outbox }) => requeueEntries(outbox, firstEntry)));
    }
  };
}

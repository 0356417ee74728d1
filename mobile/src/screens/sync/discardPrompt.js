import { selectNextEntries } from '../../sync/flushOutbox';
import { selectDependentUploads } from '../../sync/resolveEntries';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { getEntryTitle } from './entryTypes';
import { selectEntryCompany } from './entryValues';

export const DISCARD_PROMPT = {
  title: 'Discard this change?',
  message: 'This can’t be undone.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
};

/** Names payments, refunds, photos and videos, because the user cannot enter those again from memory. */
function listDependentNames(state, [rootEntry, ...dependentEntries]) {
  const { currency } = selectEntryCompany(state, rootEntry);
  const uploads = selectDependentUploads(state, [rootEntry, ...dependentEntries]);
  const paymentEntries = dependentEntries.filter(({ type }) => type === 'createPayment');
  const countUploads = (kind) => uploads.filter((upload) => upload.kind === kind).length;
  const countsByNoun = {
    photo: countUploads('photo'),
    video: countUploads('video'),
    'later change': dependentEntries.length - paymentEntries.length,
  };
  return [
    ...paymentEntries.map(
      (entry) =>
        `a ${getEntryTitle(entry).toLowerCase()} of ${formatMoney(entry.payload.amount.replace('-', ''), currency)}`,
    ),
    ...Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  ];
}

/** `entries` are the entry to discard, followed by those that cannot sync without it. */
export function buildDiscardPrompt(state, entries) {
  const names = listDependentNames(state, entries);
  const nameList = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  // Such an entry may have been sent, with only its response lost.
  const mayBeSent = selectNextEntries(state).some(({ id }) => id === entries[0].id);
  const sentences = [
    nameList && `This also discards ${nameList} that can’t sync without it.`,
    mayBeSent && 'It may have reached your shop already. Check after the next sync before you enter it again.',
    DISCARD_PROMPT.message,
  ];
  return { ...DISCARD_PROMPT, message: sentences.filter(Boolean).join(' ') };
}

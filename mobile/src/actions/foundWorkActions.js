import { listFoundWorkReports } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { queueEdit, queueWrite, queueWrites } from '../sync/queueWrites';
import { editMediaItem } from './mediaActions';

/** Sets "Show to customer" on `notes`, and on the photos among `mediaItems`. */
export function setFindingsVisibility({ notes = [], mediaItems }, isCustomerVisible) {
  return async (dispatch) => {
    const data = { isCustomerVisible };
    for (const note of notes) {
      await dispatch(queueEdit('updateNote', { ids: { orderId: note.orderId, id: note.id }, record: note, data }));
    }
    for (const photo of mediaItems.filter((item) => item.kind === 'photo')) {
      await dispatch(editMediaItem(photo, data));
    }
  };
}

/** Flags the order, with a new note when `text` is not null. `mediaItems` are already in the order's gallery. */
export function reportFoundWork(orderId, { text, mediaItems, isCustomerVisible }) {
  return async (dispatch) => {
    if (isCustomerVisible) {
      await dispatch(setFindingsVisibility({ mediaItems }, true));
    }
    const noteId = text ? randomUUID() : undefined;
    const writes = [
      text && { type: 'createNote', payload: { orderId, id: noteId, text, isCustomerVisible } },
      { type: 'reportFoundWork', payload: { orderId, noteId, mediaIds: mediaItems.map((item) => item.id) } },
    ];
    await dispatch(queueWrites(writes.filter(Boolean)));
  };
}

/** A report that the user has not seen keeps the order flagged. */
export function clearFoundWork(order) {
  return queueWrite('clearFoundWork', { orderId: order.id, seenReportCount: listFoundWorkReports(order).length });
}

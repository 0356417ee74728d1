import { exceedsLineLimit, LINE_LIMIT_MESSAGE, listChangedFieldNames, pickGroupedFields } from '@hoistbook/domain';

import { buildCreateLineWrite } from '../store/operations/lineOperations';
import { selectOrder } from '../store/recordSelectors';
import { buildDeleteItemWrite, buildEditWrite, queueWrites } from '../sync/queueWrites';
import { createFieldError } from '../utils/AppError';
import { showErrorToast, showToast } from '../utils/toast';

/** Returns the writes that add `lines` to an order that has `existingLines`. Throws when they do not fit. */
export function buildAddLineWrites(orderId, lines, existingLines = []) {
  if (exceedsLineLimit([...existingLines, ...lines])) {
    throw createFieldError('lines', LINE_LIMIT_MESSAGE);
  }
  return lines.map((line) => buildCreateLineWrite(orderId, line));
}

/** `otherWrites` are queued in the same batch. */
export function addLines(orderId, lines, otherWrites = []) {
  return async (dispatch, getState) => {
    const existingLines = selectOrder(getState(), orderId)?.lines;
    await dispatch(queueWrites([...buildAddLineWrites(orderId, lines, existingLines), ...otherWrites]));
  };
}

/** Queues the edits that turn each of `lines`, as the user saw it, into the item of `editedLines` at its index. */
export function editLines(lines, editedLines) {
  const writes = lines.flatMap((line, index) => {
    const changedNames = listChangedFieldNames('line', line, editedLines[index]);
    const changes = pickGroupedFields('line', editedLines[index], changedNames);
    const ids = { orderId: line.orderId, id: line.id };
    return changedNames.length > 0 ? [buildEditWrite('updateLine', { ids, record: line, changes })] : [];
  });
  return queueWrites(writes);
}

export function removeLinesWithUndo(orderId, lines, message) {
  return async (dispatch) => {
    await dispatch(queueWrites(lines.map((line) => buildDeleteItemWrite('deleteLine', line))));
    showToast(message, { label: 'Undo', onPress: () => dispatch(addLines(orderId, lines)).catch(showErrorToast) });
  };
}

import { INPUT_LIMITS, LINE_LIMIT_MESSAGE, listChangedFieldNames, pickGroupedFields } from '@hoistbook/domain';

import { buildCreateLineWrite } from '../store/operations/lineOperations';
import { selectOrder } from '../store/recordSelectors';
import { buildDeleteItemWrite, buildEditWrite, queueWrites } from '../sync/queueWrites';
import { createFieldError } from '../utils/AppError';
import { showErrorToast, showToast } from '../utils/toast';

/** Returns the writes that add `lines` to an order that has `lineCount` lines. Throws when they do not fit. */
export function buildAddLineWrites(orderId, lines, lineCount = 0) {
  if (lineCount + lines.length > INPUT_LIMITS.linesPerOrder) {
    throw createFieldError('lines', LINE_LIMIT_MESSAGE);
  }
  return lines.map((line) => buildCreateLineWrite(orderId, line));
}

/** `otherWrites` are queued in the same batch. */
export function addLines(orderId, lines, otherWrites = []) {
  return async (dispatch, getState) => {
    const lineCount = selectOrder(getState(), orderId)?.lines.length;
    await dispatch(queueWrites([...buildAddLineWrites(orderId, lines, lineCount), ...otherWrites]));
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

import { INPUT_LIMITS, LINE_LIMIT_MESSAGE } from '@hoistbook/domain';

import { buildCreateLineWrite } from '../store/operations/lineOperations';
import { selectOrder } from '../store/recordSelectors';
import { queueEdit, queueWrite, queueWrites } from '../sync/queueWrites';
import { createFieldError } from '../utils/AppError';
import { showErrorToast, showToast } from '../utils/toast';

export function addLines(orderId, lines) {
  return async (dispatch, getState) => {
    const lineCount = (selectOrder(getState(), orderId)?.lines.length ?? 0) + lines.length;
    if (lineCount > INPUT_LIMITS.linesPerOrder) {
      throw createFieldError('lines', LINE_LIMIT_MESSAGE);
    }
    await dispatch(queueWrites(lines.map((line) => buildCreateLineWrite(orderId, line))));
  };
}

/** A newly typed price replaces the line's discount. */
export function editLine(orderId, line, data) {
  const listUnitPrice = data.unitPrice === line.unitPrice ? line.listUnitPrice : null;
  return queueEdit('updateLine', { ids: { orderId, id: line.id }, record: line, data: { ...data, listUnitPrice } });
}

export function removeLineWithUndo(orderId, line) {
  return async (dispatch) => {
    await dispatch(queueWrite('deleteLine', { orderId, id: line.id }));
    showToast('Line removed.', {
      label: 'Undo',
      onPress: () => dispatch(addLines(orderId, [line])).catch(showErrorToast),
    });
  };
}

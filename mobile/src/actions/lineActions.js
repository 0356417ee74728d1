import { INPUT_LIMITS, LINE_LIMIT_MESSAGE } from '@hoistbook/domain';

import { buildCreateLineWrite } from '../store/operations/lineOperations';
import { selectOrder } from '../store/recordSelectors';
import { buildDeleteItemWrite, queueEdit, queueWrites } from '../sync/queueWrites';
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

export function editLine(orderId, line, data) {
  return queueEdit('updateLine', { ids: { orderId, id: line.id }, record: line, data });
}

export function removeLineWithUndo(orderId, line) {
  return async (dispatch) => {
    await dispatch(queueWrites([buildDeleteItemWrite('deleteLine', line)]));
    showToast('Line removed.', {
      label: 'Undo',
      onPress: () => dispatch(addLines(orderId, [line])).catch(showErrorToast),
    });
  };
}

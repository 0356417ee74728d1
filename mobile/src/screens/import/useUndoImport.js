import { useDispatch } from 'react-redux';

import { undoImport } from '../../actions/importActions';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { showToast } from '../../utils/toast';
import { describeUndo } from './importDisplay';

const CONFIRMATION = {
  title: 'Undo this import?',
  message: 'The customers and vehicles it added are removed. Any that someone has used or edited since will stay.',
  confirmLabel: 'Remove them',
  cancelLabel: 'Keep them',
};

/** Returns `[handleUndo(importId), isUndoing]`. */
export function useUndoImport(onUndone) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const [runUndo, isUndoing] = useAction(async (importId) => {
    showToast(describeUndo(await dispatch(undoImport(importId))));
    onUndone();
  });
  const [handleUndo] = useWriteAction(async (importId) => {
    if (await askConfirmation(CONFIRMATION)) {
      await runUndo(importId);
    }
  });
  return [handleUndo, isUndoing];
}

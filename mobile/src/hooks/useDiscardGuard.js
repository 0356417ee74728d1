import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { unsavedFormAdded, unsavedFormRemoved } from '../store/unsavedFormsSlice';
import { useConfirm } from './useConfirm';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: 'What you typed hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** While `hasChanges`, sync postpones a cache reset, which would close the form. */
function useUnsavedForm(hasChanges) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!hasChanges) {
      return undefined;
    }
    dispatch(unsavedFormAdded());
    return () => dispatch(unsavedFormRemoved());
  }, [dispatch, hasChanges]);
}

/**
 * Asks before the screen is left while `hasChanges`. Returns `leaveScreen(navigate)` for after a save: it calls
 * `navigate`, by default going back, without asking.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const isSaved = useRef(false);

  useUnsavedForm(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await askConfirmation(DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isSaved.current = true;
    navigate();
  };
}

/** Returns a function that calls a sheet's `onClose`, asking first while `hasChanges`. */
export function useGuardedClose(hasChanges, onClose) {
  const askConfirmation = useConfirm();
  useUnsavedForm(hasChanges);
  return async () => {
    if (!hasChanges || (await askConfirmation(DISCARD_PROMPT))) {
      onClose();
    }
  };
}

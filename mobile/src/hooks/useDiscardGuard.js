import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: 'What you typed hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the screen is left while `hasChanges`. Returns `leaveScreen(navigate)` for after a save: it calls
 * `navigate`, by default going back, without asking.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const isSaved = useRef(false);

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
  return async () => {
    if (!hasChanges || (await askConfirmation(DISCARD_PROMPT))) {
      onClose();
    }
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { applyAccount } from '../../sync/account';
import { useOpenLink } from './useOpenLink';

/**
 * Opens the link of a pressed alert. Call it from the first screen of a company's stack. An alert of another company
 * switches to that company and stays pressed, so that the new stack opens it on mount.
 */
export function useAlertNavigation() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const askConfirmation = useConfirm();
  const openLink = useOpenLink();

  /** Switching closes the screens above this one, which can hold typed text. */
  async function confirmSwitch({ companyName }) {
    const message = 'This reminder is for that shop. Anything you typed here and didn’t save is discarded.';
    const prompt = { title: `Switch to ${companyName}?`, message, confirmLabel: 'Switch' };
    return navigation.isFocused() || askConfirmation(prompt);
  }

  const [openAlert] = useAction(async (alert) => {
    const { session } = store.getState();
    const membership = session.memberships.find(({ companyId }) => companyId === alert.companyId);
    if (alert.companyId === session.companyId) {
      openLink(alert);
    } else if (membership && (await confirmSwitch(membership))) {
      await store.dispatch(applyAccount(session, alert.companyId));
      return;
    }
    notifications.clearPressedAlert();
  });

  const handlePress = useEffectEvent(() => {
    const alert = notifications.getPressedAlert();
    if (alert) {
      openAlert(alert);
    }
  });

  useEffect(() => {
    handlePress();
    return notifications.addPressListener(handlePress);
  }, [notifications]);
}

import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useOverlay } from '../../context/OverlayContext';
import { useCompanyToday, usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { queueWrite } from '../../sync/queueWrites';
import LineSheet from '../lines/LineSheet';
import { getNextStep } from './nextStep';
import { useMoveOrder } from './useMoveOrder';

/** The footer of an open order. */
export default function NextStepButton({ order }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const moveOrder = useMoveOrder(order);
  const step = getNextStep(order, { today: useCompanyToday(), canIssueDocuments: usePermission('manageDocuments') });

  const [handlePress] = useWriteAction(async () => {
    if (step.status) {
      await moveOrder(step.status);
    } else if (step.addsLine) {
      await openOverlay(LineSheet, { orderId: order.id });
    } else if (step.marksReadyForQuote) {
      await dispatch(queueWrite('markReadyForQuote', { orderId: order.id }));
    } else {
      navigation.navigate(step.screen, { orderId: order.id, ...step.params });
    }
  });

  if (step.waitingMessage) {
    return (
      <Notice tone="neutral" icon="timer-sand">
        {step.waitingMessage}
      </Notice>
    );
  }
  return (
    <Button icon={step.icon} onPress={handlePress}>
      {step.label}
    </Button>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';

import { approveAndMarkReady } from '../../actions/orderActions';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import AddWorkSheet from '../lines/AddWorkSheet';
import { useDiagnosisBilling } from '../quotes/useDiagnosisBilling';
import ArrivalSheet from './ArrivalSheet';
import FoundWorkSheet from './FoundWorkSheet';
import { useMoveOrder } from './useMoveOrder';

// In a narrower window, an icon makes the label wrap. In dp, at the default font size.
const MIN_ICON_WINDOW_WIDTH = 360;

/** Takes a `step` of `useOrderSteps`, or shows its `waitingMessage`. */
export default function StepButton({ order, step, variant }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const { width, fontScale } = useWindowDimensions();
  const showsIcon = width / fontScale >= MIN_ICON_WINDOW_WIDTH;
  const moveOrder = useMoveOrder(order);
  const actions = {
    addWork: () => openOverlay(AddWorkSheet, { orderId: order.id }),
    reportFoundWork: () => openOverlay(FoundWorkSheet, { orderId: order.id }),
    recordArrival: () => openOverlay(ArrivalSheet, { order }),
    billDiagnosis: useDiagnosisBilling(order),
    async approveAndTakePayment() {
      await dispatch(approveAndMarkReady(order));
      navigation.navigate('IssueReceipt', { orderId: order.id });
    },
  };

  const [handlePress] = useWriteAction(async () => {
    if (step.status) {
      await moveOrder(step.status);
    } else if (step.action) {
      await actions[step.action]();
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
    <Button variant={variant} icon={showsIcon && step.icon} onPress={handlePress}>
      {step.label}
    </Button>
  );
}

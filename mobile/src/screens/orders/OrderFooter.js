import { useIsFocused } from '@react-navigation/native';

import IconButton from '../../components/IconButton';
import Row, { Fill } from '../../components/Row';
import { useRaisedToast } from '../../components/toastPlacement';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import NoteSheet from '../notes/NoteSheet';
import StepButton from './StepButton';
import { useOrderSteps } from './useOrderSteps';

// A Button and the Footer's gap, in dp.
const OTHER_STEP_HEIGHT = 60;

/** The footer of an open order: camera, note and the next step. */
export default function OrderFooter({ order, onTakePhoto }) {
  const openOverlay = useOverlay();
  const { nextStep, otherStep } = useOrderSteps(order);
  const [handleAddNote] = useWriteAction(() => openOverlay(NoteSheet, { orderId: order.id }));
  useRaisedToast(useIsFocused() && otherStep ? OTHER_STEP_HEIGHT : 0);

  return (
    <>
      {otherStep && <StepButton order={order} step={otherStep} variant="secondary" />}
      <Row>
        <IconButton variant="outlined" icon="camera-outline" label="Take a photo" onPress={onTakePhoto} />
        <IconButton variant="outlined" icon="note-plus-outline" label="Write a note" onPress={handleAddNote} />
        <Fill>
          <StepButton order={order} step={nextStep} />
        </Fill>
      </Row>
    </>
  );
}

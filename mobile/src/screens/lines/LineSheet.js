import { findJobName, listJobNames } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { addLines, editLines, removeLinesWithUndo } from '../../actions/lineActions';
import { useOverlay } from '../../context/OverlayContext';
import DiscountSheet from './DiscountSheet';
import LineFormSheet from './LineFormSheet';
import { useSheetOrder } from './useSheetOrder';

/** Edits the order's `line`, or without it adds lines. The other props go to the LineFormSheet. */
export default function LineSheet({ orderId, line, ...formProps }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const { order, pricing } = useSheetOrder(orderId);

  function handleSave(values) {
    const jobName = values.jobName && (findJobName(order.lines, values.jobName) ?? values.jobName);
    const savedLines = [{ ...values, jobName }];
    return dispatch(line ? editLines([line], savedLines) : addLines(orderId, savedLines));
  }

  return (
    <LineFormSheet
      pricing={pricing}
      line={line}
      jobNames={listJobNames(order.lines)}
      onSave={handleSave}
      onRemove={() => dispatch(removeLinesWithUndo(orderId, [line], 'Line removed.'))}
      onDiscount={() => openOverlay(DiscountSheet, { orderId, lineId: line.id })}
      {...formProps}
    />
  );
}

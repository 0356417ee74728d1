import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';

/** Returns `pickApprovalTime(approvedAt?)`, which resolves to the picked timestamp, or to undefined on cancel. */
export function useApprovalTimePicker(order) {
  const { DateTimePicker } = useServices();
  const openOverlay = useOverlay();

  return async function pickApprovalTime(approvedAt) {
    const date = await openOverlay(DateTimePicker, {
      title: 'When was it approved?',
      mode: 'datetime',
      value: approvedAt ? new Date(approvedAt) : new Date(),
      minimumDate: new Date(order.openedAt),
    });
    return date?.toISOString();
  };
}

import ConfirmDialog from '../components/overlays/ConfirmDialog';
import { useOverlay } from '../context/OverlayContext';

/** Returns `askConfirmation({ title, message, confirmLabel, cancelLabel })`, which resolves to true on confirm. */
export function useConfirm() {
  const openOverlay = useOverlay();
  return async (props) => Boolean(await openOverlay(ConfirmDialog, props));
}

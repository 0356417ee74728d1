import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useOverlay } from '../../context/OverlayContext';
import { hideToast } from '../../utils/toast';
import UpdateScreen from './UpdateScreen';

/** Opens the Update screen when the server starts to refuse this version of the app. */
export default function UpdatePrompt() {
  const openOverlay = useOverlay();
  const isUpdateRequired = useSelector((state) => state.connection.isUpdateRequired);

  useEffect(() => {
    if (isUpdateRequired) {
      hideToast();
      openOverlay(UpdateScreen);
    }
  }, [isUpdateRequired, openOverlay]);

  return null;
}

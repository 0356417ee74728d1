import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { recoverCapture } from '../../actions/captureActions';
import { startUploadQueue } from '../../sync/media/uploadQueue';
import { showErrorToast, showToast } from '../../utils/toast';

/** Runs the upload queue while the calling component is mounted. */
export function useUploadQueue() {
  const store = useStore();

  useEffect(() => {
    store
      .dispatch(recoverCapture())
      .then((isRecovered) => isRecovered && showToast('The app restarted, but what you added is on its order.'))
      .catch(showErrorToast);
    return startUploadQueue(store);
  }, [store]);
}

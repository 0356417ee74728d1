import { selectNextUpload, selectUploads } from '../../store/mediaSelectors';
import { sendUpload } from './sendUpload';

/** Sends the store's uploads one at a time, as each becomes ready. Returns a function that stops it. */
export function startUploadQueue(store) {
  let transfer = null;
  let isStopped = false;

  async function runTransfer(upload) {
    transfer = { uploadId: upload.id, controller: new AbortController() };
    await store.dispatch(sendUpload(upload, transfer.controller.signal));
    transfer = null;
    handleStateChange();
  }

  function handleStateChange() {
    const state = store.getState();
    const nextUpload = selectNextUpload(state);
    if (transfer && !selectUploads(state).some(({ id }) => id === transfer.uploadId)) {
      // The user deleted the upload or signed out.
      transfer.controller.abort();
    } else if (!transfer && nextUpload && !isStopped) {
      runTransfer(nextUpload);
    }
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();

  return () => {
    isStopped = true;
    unsubscribe();
    transfer?.controller.abort();
  };
}

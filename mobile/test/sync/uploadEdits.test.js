import { waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { addLine, getOrder } from '../../../dev/testing/factories';
import { buildMedia } from '../../../dev/testing/mediaFactories';
import { loadDocumentContent } from '../../src/actions/documentActions';
import { deleteMediaItem, editMediaItem, requireUploadedPhotos } from '../../src/actions/mediaActions';
import { approveInPerson } from '../../src/actions/quoteActions';
import { uploadRequeued } from '../../src/store/uploadsSlice';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { AppError } from '../../src/utils/AppError';
import { launchStore } from '../support/phone';
import { listUploads, queueFile, runQueueUntil, setUpPhone } from '../support/uploads';

const editUpload = ({ store }, data) => store.dispatch(editMediaItem(listUploads(store)[0], data));

async function queueCustomerPhoto() {
  const context = await setUpPhone();
  await queueFile(context);
  await editUpload(context, { isCustomerVisible: true, caption: 'Weep hole' });
  return context;
}

/** Starts the queue and pauses its first file transfer. Resolves to a function that resumes it. */
async function startPausedTransfer({ store, phone: { mediaFiles } }) {
  const uploadFile = mediaFiles.uploadFile.getMockImplementation();
  let resumeTransfer;
  const resumePromise = new Promise((resolve) => (resumeTransfer = resolve));
  mediaFiles.uploadFile.mockImplementationOnce((options) => resumePromise.then(() => uploadFile(options)));
  await runQueueUntil(store, [{ uploadState: 'uploading' }]);
  await waitFor(() => expect(mediaFiles.uploadFile).toHaveBeenCalled());
  return resumeTransfer;
}

async function failTransfer({ store, phone }) {
  phone.mediaFiles.uploadFile.mockRejectedValueOnce(new AppError('validation', 'refused', { status: 422 }));
  await runQueueUntil(store, [{ uploadState: 'failed' }]);
}

test('the caption and visibility of a queued photo survive a restart and reach the server', async () => {
  const context = await queueCustomerPhoto();

  await runQueueUntil(await launchStore(context.phone), []);

  expect(await context.listServerMedia()).toMatchObject([{ isCustomerVisible: true, caption: 'Weep hole' }]);
});

test('an edit during the file transfer reaches the server', async () => {
  const context = await queueCustomerPhoto();
  const resumeTransfer = await startPausedTransfer(context);

  await editUpload(context, { isCustomerVisible: false });
  resumeTransfer();

  await waitFor(() => expect(listUploads(context.store)).toEqual([]));
  expect(await context.listServerMedia()).toMatchObject([{ isCustomerVisible: false, caption: 'Weep hole' }]);
});

test('a retried upload keeps a later edit from another phone', async () => {
  const context = await queueCustomerPhoto();
  await failTransfer(context);
  const [{ id }] = listUploads(context.store);
  await readBody(context.shop.client.patch(`/media/${id}`, { isCustomerVisible: false }));

  context.store.dispatch(uploadRequeued({ id }));

  await waitFor(() => expect(listUploads(context.store)).toEqual([]));
  expect(await context.listServerMedia()).toMatchObject([{ uploadState: 'done', isCustomerVisible: false }]);
});

describe('a queued customer photo', () => {
  test('is in the preview of a draft', async () => {
    const { store, order } = await queueCustomerPhoto();

    const { photos } = await store.dispatch(loadDocumentContent({ kind: 'quote', order }));

    expect(photos).toMatchObject([{ caption: 'Weep hole' }]);
  });

  test('is in a quote that is approved in person', async () => {
    const context = await queueCustomerPhoto();
    const { shop, order, store } = context;
    await failTransfer(context);
    const pricedOrder = await addLine(shop.client, order);
    await store.dispatch(synchronizeRecords());

    await store.dispatch(approveInPerson(pricedOrder));
    await store.dispatch(synchronizeRecords());

    const { quotes } = await getOrder(shop.client, order);
    expect(quotes[0].snapshot.findings.photos).toEqual([{ id: listUploads(store)[0].id, caption: 'Weep hole' }]);
  });

  test.each([
    ['before its upload starts', () => {}],
    ['after its upload failed', failTransfer],
  ])('leaves a quote that was approved in person when it is deleted %s', async (title, attemptUpload) => {
    const context = await queueCustomerPhoto();
    const { shop, order, store } = context;
    await attemptUpload(context);
    const pricedOrder = await addLine(shop.client, order);
    await store.dispatch(synchronizeRecords());
    await store.dispatch(approveInPerson(pricedOrder));

    await store.dispatch(deleteMediaItem(listUploads(store)[0]));
    await store.dispatch(synchronizeRecords());

    const { quotes } = await getOrder(shop.client, order);
    expect(quotes[0].snapshot.findings.photos).toEqual([]);
  });
});

describe('requireUploadedPhotos', () => {
  const requirePhotos = ({ store, order }) => store.dispatch(requireUploadedPhotos(order.id));

  test('waits for a customer photo that is uploading', async () => {
    const context = await queueCustomerPhoto();
    const resumeTransfer = await startPausedTransfer(context);

    await Promise.all([requirePhotos(context), resumeTransfer()]);

    expect(listUploads(context.store)).toEqual([]);
  });

  test('rejects for a customer photo whose upload failed', async () => {
    const context = await queueCustomerPhoto();
    await failTransfer(context);

    await expect(requirePhotos(context)).rejects.toMatchObject({ code: 'photos_not_uploaded' });
  });

  test('rejects for a customer photo that another phone has not finished uploading', async () => {
    const context = await setUpPhone();
    const { shop, order, store } = context;
    await readBody(shop.client.post(`/orders/${order.id}/media`, { ...buildMedia(), isCustomerVisible: true }));
    await store.dispatch(synchronizeRecords());

    await expect(requirePhotos(context)).rejects.toMatchObject({ code: 'photos_not_uploaded' });
  });

  test('ignores a queued private photo', async () => {
    const context = await setUpPhone();
    await queueFile(context);

    await expect(requirePhotos(context)).resolves.toBeUndefined();
  });
});

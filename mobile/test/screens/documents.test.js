import { waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { createShop, sendQuote } from '../../../dev/testing/factories';
import { addMedia } from '../../../dev/testing/mediaFactories';
import { createTwoLineOrder } from '../../../dev/testing/quoteFactories';
import { loadDocumentContent } from '../../src/actions/documentActions';
import { findHeading, openOrder, pressButton } from '../support/app';
import { createSignedInPhone, launchStore } from '../support/phone';

async function createOrderWithVisiblePhoto() {
  const shop = await createShop();
  const order = await createTwoLineOrder(shop.client);
  const photo = await addMedia(shop.client, order);
  await readBody(shop.client.patch(`/media/${photo.id}`, { isCustomerVisible: true, caption: 'Coolant leak' }));
  return { shop, order, photo };
}

describe('the content of a sent quote', () => {
  async function createQuoteSource() {
    const { shop, order, photo } = await createOrderWithVisiblePhoto();
    const quotedOrder = await sendQuote(shop.client, order);
    const phone = await createSignedInPhone(shop);
    const { dispatch } = await launchStore(phone);
    return {
      shop,
      photo,
      phone,
      dispatch,
      source: { kind: 'quote', order: quotedOrder, record: quotedOrder.quotes[0] },
    };
  }

  test('has a photo that was deleted from the gallery', async () => {
    const { shop, photo, dispatch, source } = await createQuoteSource();
    await readBody(shop.client.delete(`/media/${photo.id}`));

    const { photos } = await dispatch(loadDocumentContent(source));

    expect(photos).toMatchObject([{ caption: 'Coolant leak', dataUrl: expect.stringMatching(/^data:image\/jpeg/) }]);
  });

  test('counts an uncached photo as missing when offline', async () => {
    const { phone, dispatch, source } = await createQuoteSource();
    phone.network.setOnline(false);

    expect(await dispatch(loadDocumentContent(source))).toMatchObject({ photos: [], missingPhotoCount: 1 });
  });

  test('has a cached photo when offline', async () => {
    const { photo, phone, dispatch, source } = await createQuoteSource();
    await phone.imageCache.saveImage('file:///cache/photo.jpg', photo.id);
    phone.network.setOnline(false);

    expect((await dispatch(loadDocumentContent(source))).photos).toHaveLength(1);
  });

  test('reports a logo that cannot be loaded', async () => {
    const { shop, phone, dispatch, source } = await createQuoteSource();
    source.record.snapshot.shop.logoStorageKey = `${shop.company.id}/logos/uncached`;
    phone.network.setOnline(false);

    expect((await dispatch(loadDocumentContent(source))).isLogoMissing).toBe(true);
  });
});

describe('a quote whose photo cannot be loaded', () => {
  async function openMissingPhotoPrompt() {
    const { shop, order } = await createOrderWithVisiblePhoto();
    const phone = await openOrder(shop, order);
    phone.mediaEncoder.encodeDocumentPhoto.mockRejectedValue(new Error('download failed'));
    await pressButton('Create quote');
    await pressButton('Send');
    await findHeading('Share without 1 photo?');
    return phone;
  }

  test('is shared after a confirmation', async () => {
    const phone = await openMissingPhotoPrompt();

    await pressButton('Share anyway');

    await waitFor(() => expect(phone.pdf.sharePdf).toHaveBeenCalled());
  });

  test('is not shared after Cancel', async () => {
    const phone = await openMissingPhotoPrompt();

    await pressButton('Cancel');

    expect(phone.pdf.sharePdf).not.toHaveBeenCalled();
  });
});

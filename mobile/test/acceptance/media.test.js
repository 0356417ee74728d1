import { screen } from '@testing-library/react-native';

import { createOrder, createShop, getOrder } from '../../../dev/testing/factories';
import { addPhotos, MEDIA_FIXTURES, requestSignedUrl } from '../../../dev/testing/mediaFactories';
import { findHeading, openOrder, pressButton, pressText, setOnline } from '../support/app';

test('Basic media limit: a sixth photo opens the upgrade prompt and adds nothing', async () => {
  const shop = await createShop({ plan: 'basic' });
  const order = await createOrder(shop.client);
  await addPhotos(shop.client, order, 5);
  const phone = await openOrder(shop, order);

  await pressButton('Add photo or video');

  expect(await findHeading('Photo limit reached')).toBeVisible();
  expect(phone.camera.takePhoto).not.toHaveBeenCalled();
  expect((await getOrder(shop.client, order)).media).toHaveLength(5);
});

test('offline upload: a 20 s video is queued, and after reconnecting it is done and plays', async () => {
  const shop = await createShop({ plan: 'pro' });
  const order = await createOrder(shop.client);
  const phone = await openOrder(shop, order);
  await setOnline(phone, false);

  await pressButton('Add photo or video');
  await pressText('Record video');
  await pressButton('Start recording');
  await pressButton('Stop recording');
  expect(await screen.findByRole('button', { name: 'Video 1, queued' })).toBeVisible();
  await setOnline(phone, true);
  await pressButton('Video 1, uploaded');

  const player = await screen.findByTestId('videoPlayer');
  const { body } = await requestSignedUrl('get', player.props.uri).responseType('blob');
  expect(body.equals(MEDIA_FIXTURES.video20s.content)).toBe(true);
  expect((await getOrder(shop.client, order)).media).toMatchObject([{ uploadState: 'done', durationSec: 20 }]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { addMember, createOrder, createShop, getOrder } from '../../../dev/testing/factories';
import { addMedia, addPhotos, MEDIA_FIXTURES } from '../../../dev/testing/mediaFactories';
import { AppError } from '../../src/utils/AppError';
import { findHeading, openOrder, pressButton, pressText, setOnline } from '../support/app';

const { photo, video20s, silentVideo62s } = MEDIA_FIXTURES;

async function openOrderWithMedia({ plan = 'pro', files = [] } = {}) {
  const shop = await createShop({ plan });
  const order = await createOrder(shop.client);
  for (const file of files) {
    await addMedia(shop.client, order, { file });
  }
  const listServerMedia = async () => (await getOrder(shop.client, order)).media;
  return { phone: await openOrder(shop, order), listServerMedia };
}

async function chooseSource(label) {
  await pressButton('Add photo or video');
  await pressText(label);
}

function findTile(name) {
  return screen.findByLabelText(name);
}

test('two taps take a photo, and it uploads with a thumbnail', async () => {
  const { listServerMedia } = await openOrderWithMedia();

  await chooseSource('Take photo');

  expect(await findTile('Photo 1, uploaded')).toBeVisible();
  expect(await listServerMedia()).toMatchObject([{ kind: 'photo', uploadState: 'done', hasThumbnail: true }]);
});

test('a tile shows the progress of its upload', async () => {
  const { phone } = await openOrderWithMedia();
  phone.mediaFiles.uploadFile
    .mockResolvedValueOnce()
    .mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.42)));

  await chooseSource('Take photo');

  expect(await screen.findByText('42%')).toBeVisible();
});

test('a failed upload names its cause, and Retry sends it', async () => {
  const { phone } = await openOrderWithMedia();
  phone.mediaFiles.uploadFile.mockRejectedValueOnce(
    new AppError('limit', 'no plan', { status: 402, limit: 'read_only' }),
  );
  await chooseSource('Take photo');
  await screen.findByText('1 upload failed. The shop has no active plan.');

  await pressButton('Retry');

  expect(await findTile('Photo 1, uploaded')).toBeVisible();
});

test('a picked video past the limit is refused with the limit named, and the other picks are added', async () => {
  const { phone } = await openOrderWithMedia();
  phone.camera.pickFromLibrary.mockResolvedValue([silentVideo62s, photo].map(phone.mediaFiles.createAsset));

  await chooseSource('Choose from library');

  expect(await screen.findByText('A video can be at most 60 seconds long.')).toBeOnTheScreen();
  expect(await findTile('Photo 1, uploaded')).toBeVisible();
});

test('on Basic, the library offers only photos, and queued photos count against the limit', async () => {
  const { phone } = await openOrderWithMedia({ plan: 'basic', files: [photo] });
  await setOnline(phone, false);
  await chooseSource('Take photo');
  await findTile('Photo 2, queued');

  await chooseSource('Choose from library');

  expect(phone.camera.pickFromLibrary).toHaveBeenCalledWith({ allowsVideo: false, selectionLimit: 3 });
});

test('on Basic, Record video opens the upgrade prompt before any permission request', async () => {
  const { phone } = await openOrderWithMedia({ plan: 'basic' });

  await chooseSource('Record video');

  expect(await findHeading('Videos are part of Pro')).toBeVisible();
  expect(phone.camera.requireRecordingPermissions).not.toHaveBeenCalled();
});

test.each([
  ['camera', 'takePhoto', 'Take photo'],
  ['microphone', 'requireRecordingPermissions', 'Record video'],
])('a denied %s shows an explanation and a link to settings', async (device, methodName, sourceLabel) => {
  const { phone } = await openOrderWithMedia();
  phone.camera[methodName].mockRejectedValue(new AppError('permission_denied', 'not granted', { device }));

  await chooseSource(sourceLabel);
  await findHeading(`Allow the ${device}`);
  await pressButton('Open Settings');

  expect(phone.camera.openSettings).toHaveBeenCalledTimes(1);
});

test('closing the recorder during the countdown keeps the video', async () => {
  await openOrderWithMedia();
  await chooseSource('Record video');
  await pressButton('Start recording');
  await screen.findByText(/^0:\d\d left$/);

  await pressButton('Close');

  expect(await findTile('Video 1, uploaded')).toBeVisible();
});

test('a swipe in the viewer moves from a photo to a video and starts its player', async () => {
  await openOrderWithMedia({ files: [photo, video20s] });
  await pressButton('Photo 1, uploaded');
  await findHeading('Photo 1 of 2');
  const { width, height } = initialWindowMetrics.frame;
  const pager = screen.getByTestId('mediaPager');
  fireEvent(pager, 'layout', { nativeEvent: { layout: { width, height } } });
  fireEvent(pager, 'contentSizeChange', 2 * width, height);

  fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height },
      layoutMeasurement: { width, height },
    },
  });

  expect(await findHeading('Video 2 of 2')).toBeVisible();
  expect(await screen.findByTestId('videoPlayer')).toBeOnTheScreen();
});

test('a video from the server asks for a connection, and plays when that returns', async () => {
  const { phone } = await openOrderWithMedia({ files: [video20s] });
  await setOnline(phone, false);
  await pressButton('Video 1, uploaded');
  await screen.findByText('Connect to see this video.');

  await setOnline(phone, true);

  expect(await screen.findByTestId('videoPlayer')).toBeOnTheScreen();
});

test('Share passes the file to the share sheet under the order’s number', async () => {
  const { phone } = await openOrderWithMedia({ files: [photo] });
  await pressButton('Photo 1, uploaded');

  await pressButton('Share photo');

  await waitFor(() =>
    expect(phone.mediaFiles.shareFile).toHaveBeenCalledWith({
      uri: expect.stringContaining('/file.jpg?token='),
      fileName: 'Order-1-photo-1.jpg',
      contentType: 'image/jpeg',
    }),
  );
});

test('deleting the last photo offline closes the viewer, and reaches the server later', async () => {
  const { phone, listServerMedia } = await openOrderWithMedia({ files: [photo] });
  await setOnline(phone, false);
  await pressButton('Photo 1, uploaded');

  await pressButton('Delete photo');
  await pressButton('Delete');

  await findHeading('Photos and videos');
  expect(screen.queryByLabelText(/^Photo 1/)).toBeNull();
  await setOnline(phone, true);
  await waitFor(async () => expect(await listServerMedia()).toEqual([]));
});

test('a technician sees who added a photo, and cannot delete another user’s', async () => {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  const order = await createOrder(shop.client, { assignedTo: technician.user.id });
  await addPhotos(shop.client, order, 1);
  await openOrder(technician, order);

  await pressButton('Photo 1, uploaded');

  expect(await screen.findByText('Added by Sam Carter')).toBeVisible();
  expect(screen.queryByLabelText('Delete photo')).toBeNull();
});

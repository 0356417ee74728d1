// The app runs on the owner's phone. A manager works on a second phone, which has a store and no screens.

import { screen } from '@testing-library/react-native';

import { addMember } from '../../../dev/testing/factories';
import { findHeading, launchApp, pressButton, setOnline } from './app';
import { openStore, queueOffline, reconnectAndSync } from './syncedStore';

export async function openSecondPhone(shop) {
  return openStore(await addMember(shop, 'manager', 'Dana Ruiz'));
}

export async function syncWrites(app, ...writes) {
  await queueOffline(app, ...writes);
  await reconnectAndSync(app);
}

/** Launches the offline `app`, reconnects, and opens the Sync screen from the toast that has `toastText`. */
export async function reviewAfterReconnect({ phone }, toastText) {
  phone.network.setOnline(false);
  launchApp(phone);
  await findHeading('Shop board');
  await setOnline(phone, true);
  await screen.findByText(toastText, { exact: false });
  await pressButton('Review');
  await findHeading('Sync');
}

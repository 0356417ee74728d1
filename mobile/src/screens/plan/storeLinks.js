import { Platform } from 'react-native';

import { openWebPage } from '../../utils/contactLinks';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/account/subscriptions';

/** Opens the page of this phone's store where a subscription is cancelled or its payment method is changed. */
export function openSubscriptionPage() {
  return openWebPage(Platform.OS === 'android' ? GOOGLE_PLAY_URL : APP_STORE_URL);
}

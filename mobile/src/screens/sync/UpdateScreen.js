import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import BrandScreen from '../../components/BrandScreen';
import Button from '../../components/Button';
import { useBackButton } from '../../hooks/useBackButton';
import { selectUnsyncedCount } from '../../store/outboxSelectors';
import { openWebPage } from '../../utils/contactLinks';
import { formatCount } from '../../utils/numberFormat';

const APP_STORE_URL =
  'itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search?media=software&term=Hoistbook';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/apps/details?id=app.hoistbook';

const openStorePage = () => openWebPage(Platform.OS === 'android' ? GOOGLE_PLAY_URL : APP_STORE_URL);

/** An overlay, so that an open form keeps its text. */
export default function UpdateScreen({ onClose }) {
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const canWorkOffline = useSelector((state) => state.cache.firstSyncProgress === 1);
  const sentences = [
    'This version can no longer sync with your shop.',
    unsyncedCount > 0 &&
      `The update keeps your ${formatCount(unsyncedCount, 'waiting change')}, so don’t uninstall the app.`,
  ];
  useBackButton(onClose);

  return (
    <BrandScreen title="Update Hoistbook" message={sentences.filter(Boolean).join(' ')}>
      <Button icon="cellphone-arrow-down" onPress={openStorePage}>
        Get the update
      </Button>
      <Button variant="link" onPress={onClose}>
        {canWorkOffline ? 'Keep working offline' : 'Not now'}
      </Button>
    </BrandScreen>
  );
}

import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSelector } from 'react-redux';

import BrandScreen from '../../components/BrandScreen';
import Button from '../../components/Button';
import { selectIsOffline } from '../../store/sessionSelectors';
import { useSignOut } from '../auth/useSignOut';

export default function FirstSyncScreen() {
  const progress = useSelector((state) => state.cache.firstSyncProgress);
  const isOffline = useSelector(selectIsOffline);
  const handleSignOut = useSignOut();
  const message = isOffline
    ? 'You’re offline. This continues as soon as you’re connected.'
    : 'This happens once. After that, Hoistbook also works offline.';

  return (
    <BrandScreen title="Loading your shop" message={message}>
      <View>
        <ProgressBar progress={progress} />
      </View>
      <Button variant="link" onPress={handleSignOut}>
        Sign out
      </Button>
    </BrandScreen>
  );
}

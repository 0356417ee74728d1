import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { switchCompany } from '../../actions/accountActions';
import BrandScreen from '../../components/BrandScreen';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { selectMemberships } from '../../store/accountSelectors';
import { selectCompanyId } from '../../store/sessionSelectors';
import { useSignOut } from '../auth/useSignOut';

function selectMessage({ connection }) {
  if (connection.isOffline) {
    return 'You’re offline. This continues as soon as you’re connected.';
  }
  return connection.hasSyncFailed
    ? 'Loading was interrupted. Hoistbook keeps trying.'
    : 'This happens once. After that, Hoistbook also works offline.';
}

export default function FirstSyncScreen() {
  const progress = useSelector((state) => state.cache.firstSyncProgress);
  const message = useSelector(selectMessage);
  const openCompanyId = useSelector(selectCompanyId);
  const otherMemberships = useSelector(selectMemberships).filter(({ companyId }) => companyId !== openCompanyId);
  const dispatch = useDispatch();
  const [handleSwitch] = useAction((companyId) => dispatch(switchCompany(companyId)));
  const handleSignOut = useSignOut();

  return (
    <BrandScreen title="Loading your shop" message={message}>
      <View>
        <ProgressBar progress={progress} />
      </View>
      <Text variant="small" color="secondaryText">
        {Math.floor(progress * 100)}% loaded
      </Text>
      {otherMemberships.map((membership) => (
        <Button key={membership.id} variant="secondary" onPress={() => handleSwitch(membership.companyId)}>
          Open {membership.companyName}
        </Button>
      ))}
      <Button variant="link" onPress={handleSignOut}>
        Sign out
      </Button>
    </BrandScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { selectUser } from '../../store/sessionSelectors';
import { useSignOut } from '../auth/useSignOut';

/** The account's actions for a user who has no company, and so no Settings. */
export default function AccountMenuButton() {
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const { email } = useSelector(selectUser);
  const handleSignOut = useSignOut();

  function handlePress() {
    openOverlay(ActionSheet, {
      title: 'Account',
      actions: [
        { icon: 'logout', label: 'Sign out', description: email, onPress: handleSignOut },
        { icon: 'trash-can-outline', label: 'Delete account', onPress: () => navigation.navigate('DeleteAccount') },
      ],
    });
  }

  return <IconButton icon="account-circle-outline" label="Account" onPress={handlePress} />;
}

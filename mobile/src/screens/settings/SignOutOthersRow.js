import { useDispatch } from 'react-redux';

import { signOutOtherPhones } from '../../actions/sessionActions';
import ListRow from '../../components/lists/ListRow';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../../utils/toast';

const PROMPT = {
  title: 'Sign out other phones?',
  message:
    'They lose access at once, and remove your shop’s data when they next connect. Their unsynced changes wait until you sign in there again.',
  confirmLabel: 'Sign them out',
};

export default function SignOutOthersRow() {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const [handlePress] = useAction(async () => {
    if (await askConfirmation(PROMPT)) {
      await dispatch(signOutOtherPhones());
      showToast('You’re now signed in on this phone only.');
    }
  });

  return (
    <ListRow
      icon="cellphone-remove"
      title="Sign out other phones"
      subtitle="If one is lost or stolen"
      onPress={handlePress}
    />
  );
}

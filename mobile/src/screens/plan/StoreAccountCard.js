import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import { restorePurchases } from '../../actions/purchaseActions';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import { COLORS } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { showWarningToast } from '../../utils/toast';
import { openSubscriptionPage } from './storeLinks';
import { showSubscriptionToast } from './subscriptionDisplay';

/** `onRestore` gets the subscription after the server has verified the store account's purchases. */
export default function StoreAccountCard({ onRestore }) {
  const dispatch = useDispatch();
  const [handleRestore, isRestoring] = useAction(async () => {
    const subscription = await dispatch(restorePurchases());
    if (!subscription) {
      showWarningToast('This phone’s store account has no Hoistbook subscription.');
      return;
    }
    showSubscriptionToast(subscription);
    onRestore(subscription);
  });

  return (
    <Card isList>
      <ListRow
        icon="restore"
        title="Restore purchases"
        aria-busy={isRestoring}
        trailing={isRestoring ? <ActivityIndicator color={COLORS.primary} /> : undefined}
        onPress={handleRestore}
      />
      <ListRow icon="open-in-new" title="Manage subscription" onPress={openSubscriptionPage} />
    </Card>
  );
}

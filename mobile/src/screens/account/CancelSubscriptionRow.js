import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import { openSubscriptionPage } from '../plan/storeLinks';

export default function CancelSubscriptionRow() {
  return (
    <ListRow
      icon="credit-card-off-outline"
      title="Cancel your subscription"
      subtitle="The store keeps billing you until you cancel it there."
      role="link"
      trailing={<Icon name="open-in-new" />}
      onPress={openSubscriptionPage}
    />
  );
}

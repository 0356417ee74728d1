import { PRODUCT_IDS } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/useCompany';
import { purchasePlan } from '../../sync/purchases';

const LIMIT_MESSAGES = {
  read_only: 'Adding or changing anything needs an active plan.',
  companies: 'You’ve reached your plan’s limit of companies.',
  members: 'You’ve reached your plan’s limit of team members.',
  media_per_order: 'This order has reached your plan’s limit of photos.',
  video: 'Videos are part of Pro.',
};

/** The upgrade prompt for `limit`, a limit code of the API. Closes with true after a purchase. */
export default function UpgradeSheet({ limit, onClose }) {
  const dispatch = useDispatch();
  const canPurchase = usePermission('managePlan');
  const [handlePurchase] = useAction(async (plan) => {
    if (await dispatch(purchasePlan(PRODUCT_IDS[plan]))) {
      onClose(true);
    }
  });

  return (
    <Sheet
      title="Upgrade to continue"
      onClose={onClose}
      footer={
        canPurchase && (
          <Columns>
            {limit === 'read_only' && (
              <Button variant="secondary" onPress={() => handlePurchase('basic')}>
                Get Basic
              </Button>
            )}
            <Button onPress={() => handlePurchase('pro')}>Get Pro</Button>
          </Columns>
        )
      }
    >
      <Text>{LIMIT_MESSAGES[limit]}</Text>
      {!canPurchase && <Text color="secondaryText">Ask the shop’s owner to upgrade the plan.</Text>}
    </Sheet>
  );
}

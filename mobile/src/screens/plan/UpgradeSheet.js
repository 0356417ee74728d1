import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useCompany, usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectOwnedCompanyCount } from '../../store/accountSelectors';
import OffersSheet from './OffersSheet';
import { findOtherBasicCompany } from './subscriptionDisplay';
import { getUpgradePrompt } from './upgradePrompts';
import { useSubscription } from './useSubscription';

/**
 * The upgrade prompt for `limit`, a limit code of the API. Closes with true after a purchase, when the store already
 * has the updated company, and at once when the plan no longer has that limit.
 */
export default function UpgradeSheet({ limit, onClose }) {
  // The company is kept as it was at opening, so that the text does not change between a purchase and closing.
  const [company] = useState(useCompany());
  const ownsOpenCompany = usePermission('managePlan');
  const ownedCompanyCount = useSelector(selectOwnedCompanyCount);
  const { subscription } = useSubscription(limit === 'read_only' && ownsOpenCompany && ownedCompanyCount > 1);
  const otherBasicCompany = findOtherBasicCompany(subscription);
  const prompt = getUpgradePrompt({ limit, company, ownedCompanyCount, otherBasicCompany }, useNow());
  const isLimitRemoved = !prompt;

  useEffect(() => {
    if (isLimitRemoved) {
      onClose(true);
    }
  }, [isLimitRemoved, onClose]);

  if (isLimitRemoved) {
    return null;
  }
  const hasUpgrade = prompt.plans.length > 0;
  // The company limit belongs to the user's own plan, whichever company is open.
  if (hasUpgrade && (ownsOpenCompany || limit === 'companies')) {
    return <OffersSheet {...prompt} onClose={onClose} />;
  }
  return (
    <Sheet title={prompt.title} onClose={onClose} footer={<Button onPress={onClose}>OK</Button>}>
      <Text>{prompt.message}</Text>
      {hasUpgrade && (
        <Notice tone="info" icon="account-key-outline">
          Ask the shop’s owner to {limit === 'read_only' ? 'renew' : 'upgrade'} the plan.
        </Notice>
      )}
    </Sheet>
  );
}

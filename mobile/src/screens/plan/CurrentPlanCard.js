import { PLAN_LIMITS } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { PLAN_LABELS } from '../../constants/labels';
import { selectOwnedCompanyCount } from '../../store/accountSelectors';
import { selectActiveMembers } from '../../store/sessionSelectors';
import { describePeriodEnd, findOtherBasicCompany, SUBSCRIPTION_STATE_DISPLAY } from './subscriptionDisplay';
import UsageRow from './UsageRow';

export default function CurrentPlanCard({ subscription }) {
  const memberCount = useSelector(selectActiveMembers).length;
  const companyCount = useSelector(selectOwnedCompanyCount);
  const { plan, state } = subscription;
  const limits = PLAN_LIMITS[plan];
  const otherBasicCompany = findOtherBasicCompany(subscription);

  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="headline" role="heading">
            {PLAN_LABELS[plan]}
          </Text>
          <Text variant="small" color="secondaryText">
            {describePeriodEnd(subscription)}
          </Text>
        </Fill>
        {state !== 'none' && <Pill {...SUBSCRIPTION_STATE_DISPLAY[state]} />}
      </Row>
      {otherBasicCompany && (
        <Notice tone="info" icon="store-outline">
          Basic covers {otherBasicCompany.name}, not this shop. Move it here, or get Pro for all your companies.
        </Notice>
      )}
      {state !== 'none' && state !== 'expired' && (
        <>
          <UsageRow label="Team members" count={otherBasicCompany?.memberCount ?? memberCount} limit={limits.members} />
          <UsageRow label="Companies" count={subscription.usage?.companies ?? companyCount} limit={limits.companies} />
          <UsageRow
            label={limits.video ? 'Photos or videos per order' : 'Photos per order'}
            limit={limits.mediaPerOrder}
          />
        </>
      )}
    </Card>
  );
}

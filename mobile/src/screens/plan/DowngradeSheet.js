import { GRACE_PERIOD_DAYS, PLAN_LIMITS } from '@hoistbook/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { chooseBasicCompany } from '../../actions/subscriptionActions';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import ListRow from '../../components/lists/ListRow';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import CompanyChoiceCard from './CompanyChoiceCard';

const { basic } = PLAN_LIMITS;

function describeTeamEffect({ memberCount }) {
  return memberCount > basic.members
    ? `All ${memberCount} of you stay, but nobody else can join.`
    : 'That includes you.';
}

/** Shows what Basic changes before the store is opened, and saves the company that it will cover. Closes with true on Continue. */
export default function DowngradeSheet({ subscription: { companies }, onClose }) {
  const dispatch = useDispatch();
  const [basicCompany, setBasicCompany] = useState(companies.find((company) => company.isBasicCompany));
  const hasSeveralCompanies = companies.length > 1;

  const [handleContinue, isSaving] = useAction(async () => {
    if (!basicCompany.isBasicCompany) {
      await dispatch(chooseBasicCompany(basicCompany.id));
    }
    onClose(true);
  });

  return (
    <Sheet
      title="What changes on Basic"
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" onPress={onClose}>
            Not now
          </Button>
          <Button isLoading={isSaving} onPress={handleContinue}>
            Continue
          </Button>
        </Columns>
      }
    >
      <Text>Nothing is deleted. The store shows when Basic starts before you confirm.</Text>
      <Card isList>
        <ListRow
          icon="account-group-outline"
          title={`Up to ${basic.members} team members`}
          subtitle={describeTeamEffect(basicCompany)}
        />
        <ListRow
          icon="image-multiple-outline"
          title={`${basic.mediaPerOrder} photos per order, no new videos`}
          subtitle="The photos and videos you have stay."
        />
        <ListRow
          icon="store-outline"
          title="One company"
          subtitle={hasSeveralCompanies && `Any other becomes read-only ${GRACE_PERIOD_DAYS} days after Pro ends.`}
        />
      </Card>
      {hasSeveralCompanies && (
        <CompanyChoiceCard companies={companies} companyId={basicCompany.id} onChange={setBasicCompany} />
      )}
    </Sheet>
  );
}

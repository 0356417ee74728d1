import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import { selectMemberships } from '../../store/accountSelectors';
import { selectUnsyncedCount } from '../../store/outboxSelectors';
import { selectUser } from '../../store/sessionSelectors';
import UnsyncedChangesRow from './UnsyncedChangesRow';

export function describeEffect({ role, companyName }) {
  return role === 'owner'
    ? {
        icon: 'storefront-remove-outline',
        title: companyName,
        subtitle: 'Every customer, vehicle, order, quote, receipt, photo and video. Your team loses access.',
      }
    : {
        icon: 'account-multiple-remove-outline',
        title: `Your access to ${companyName}`,
        subtitle: 'The shop keeps its records. Your notes stay, signed “Former member”.',
      };
}

export default function DeletionEffectsCard() {
  const { email } = useSelector(selectUser);
  const memberships = useSelector(selectMemberships);
  const unsyncedCount = useSelector(selectUnsyncedCount);

  return (
    <Card title="What you’ll lose" icon="alert-outline" isList>
      <ListRow icon="account-remove-outline" title="Your account" subtitle={email} />
      {memberships.map((membership) => (
        <ListRow key={membership.id} {...describeEffect(membership)} />
      ))}
      <UnsyncedChangesRow unsyncedCount={unsyncedCount} />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import { findMemberName, selectMembers } from '../../store/sessionSelectors';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import { filterOpenOrders } from './orderFilters';

export default function TechnicianCard({ openOrders, now }) {
  const navigation = useNavigation();
  const members = useSelector(selectMembers);
  const workloads = [...new Set(openOrders.map((order) => order.assignedTo))]
    .map((assignedTo) => ({
      assignedTo,
      name: assignedTo ? findMemberName(members, assignedTo) : 'Unassigned',
      orderCount: filterOpenOrders(openOrders, { assignedTo }).length,
      lateCount: filterOpenOrders(openOrders, { assignedTo, isLate: true }, now).length,
    }))
    .sort((left, right) => right.orderCount - left.orderCount);

  return (
    <Card title="By technician" icon="account-wrench-outline" isList>
      {workloads.map(({ assignedTo, name, orderCount, lateCount }) => (
        <ListRow
          key={assignedTo}
          leading={<Avatar size={40} name={name} icon={assignedTo ? undefined : 'account-question-outline'} />}
          title={name}
          subtitle={joinDetails(formatCount(orderCount, 'vehicle'), lateCount > 0 && `${lateCount} late`)}
          onPress={() => navigation.navigate('OpenOrders', { title: name, filter: { assignedTo } })}
        />
      ))}
    </Card>
  );
}

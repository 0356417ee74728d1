import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import PlateBadge from '../../components/PlateBadge';
import { formatPlate } from '../../utils/textFormat';

export default function FirstRowsCard({ rows }) {
  return (
    <Card title="First rows" icon="eye-outline" isList>
      {rows.map(({ rowNumber, customer, vehicle }) => (
        <ListRow
          key={rowNumber}
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={customer.phone ?? customer.email}
          trailing={vehicle && <PlateBadge plate={formatPlate({ ...vehicle, hasPlate: vehicle.plate !== null })} />}
        />
      ))}
    </Card>
  );
}

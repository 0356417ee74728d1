import Card from '../../components/Card';
import Columns from '../../components/Columns';
import LabeledValue from '../../components/LabeledValue';
import PendingBadge from '../../components/PendingBadge';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useCompany } from '../../hooks/useCompany';
import { formatMileage } from '../../utils/numberFormat';
import { formatPlate, formatVehicleName } from '../../utils/textFormat';

export default function VehicleSummaryCard({ vehicle }) {
  const { distanceUnit } = useCompany();
  const mileage = formatMileage(vehicle.mileage, distanceUnit);
  return (
    <Card>
      <Row>
        <PlateBadge plate={formatPlate(vehicle)} />
        <Fill>
          <Text variant="title">{formatVehicleName(vehicle)}</Text>
        </Fill>
      </Row>
      {Boolean(mileage || vehicle.color) && (
        <Columns>
          {Boolean(mileage) && <LabeledValue label="Mileage" value={mileage} />}
          <LabeledValue label="Color" value={vehicle.color} />
        </Columns>
      )}
      <LabeledValue label="VIN" value={vehicle.vin} />
      <PendingBadge record={vehicle} />
    </Card>
  );
}

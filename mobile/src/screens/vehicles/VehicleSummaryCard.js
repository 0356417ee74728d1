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

const NOT_RECORDED = 'Not recorded';

export default function VehicleSummaryCard({ vehicle }) {
  const { distanceUnit } = useCompany();
  return (
    <Card>
      <Row>
        <PlateBadge plate={formatPlate(vehicle)} />
        <Fill>
          <Text variant="title">{formatVehicleName(vehicle)}</Text>
        </Fill>
      </Row>
      <Columns>
        <LabeledValue label="Mileage" value={formatMileage(vehicle.mileage, distanceUnit) ?? NOT_RECORDED} />
        <LabeledValue label="Color" value={vehicle.color ?? NOT_RECORDED} />
      </Columns>
      <LabeledValue label="VIN" value={vehicle.vin} />
      <PendingBadge record={vehicle} />
    </Card>
  );
}

import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import Notice from '../../components/Notice';
import { selectVehicleOpenOrder } from '../../store/recordSelectors';
import VehicleRow from '../vehicles/VehicleRow';

export default function PickedVehicleCard({ vehicle, onChange, onOpenOrder }) {
  const openOrder = useSelector((state) => selectVehicleOpenOrder(state, vehicle.id));
  return (
    <>
      <Card
        title="Vehicle"
        icon="car-outline"
        isList
        action={{ label: 'Change', name: 'Change vehicle', onPress: onChange }}
      >
        <VehicleRow vehicle={vehicle} showsCustomer />
      </Card>
      {openOrder && (
        <Notice action={{ label: 'Open order', onPress: () => onOpenOrder(openOrder.id) }}>
          This vehicle is already on the board.
        </Notice>
      )}
    </>
  );
}

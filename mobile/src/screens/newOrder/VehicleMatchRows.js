import MessageRow from '../../components/lists/MessageRow';
import VehicleRow from '../vehicles/VehicleRow';

export const MAX_VEHICLE_COUNT = 8;

export default function VehicleMatchRows({ vehicles, showsCustomer, onPick }) {
  return (
    <>
      {vehicles.slice(0, MAX_VEHICLE_COUNT).map((vehicle) => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          showsCustomer={showsCustomer}
          onPress={() => onPick(vehicle.id)}
        />
      ))}
      {vehicles.length > MAX_VEHICLE_COUNT && <MessageRow>There are more. Type to narrow the list.</MessageRow>}
    </>
  );
}

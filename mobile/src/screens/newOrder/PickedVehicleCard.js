import { isOrderBooked } from '@hoistbook/domain';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import { RowFrame } from '../../components/lists/ListRow';
import Notice from '../../components/Notice';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { selectCustomer, selectVehicleOpenOrder } from '../../store/recordSelectors';
import { describeBooking } from '../../utils/orderTiming';
import CustomerNotesRow from '../customers/CustomerNotesRow';
import CustomerBalanceText from '../payments/CustomerBalanceText';
import { useMoveVehicle } from '../vehicles/useMoveVehicle';
import VehicleRow from '../vehicles/VehicleRow';

function OwnerRow({ vehicle }) {
  const customerName = useSelector((state) => selectCustomer(state, vehicle.customerId)?.name);
  const handleMove = useMoveVehicle(vehicle);
  return (
    <RowFrame style={styles.ownerRow}>
      <Fill style={styles.owner}>
        <Text numberOfLines={2}>{customerName}</Text>
        <CustomerBalanceText customerId={vehicle.customerId} />
      </Fill>
      <Button variant="link" onPress={handleMove}>
        Change owner
      </Button>
    </RowFrame>
  );
}

/** `children` is the notice to show when the vehicle has no open order, or the user `hasAddedWork` from it. */
export default function PickedVehicleCard({ vehicle, hasAddedWork, onChange, onOpenOrder, children }) {
  const openOrder = useSelector((state) => selectVehicleOpenOrder(state, vehicle.id));
  return (
    <>
      <Card
        title="Vehicle"
        icon="car-outline"
        isList
        action={{ label: 'Change', name: 'Change vehicle', onPress: onChange }}
      >
        <VehicleRow vehicle={vehicle} />
        <OwnerRow vehicle={vehicle} />
        <CustomerNotesRow customerId={vehicle.customerId} />
      </Card>
      {openOrder && !hasAddedWork ? (
        <Notice action={{ label: 'Open order', onPress: () => onOpenOrder(openOrder.id) }}>
          {isOrderBooked(openOrder)
            ? `${describeBooking(openOrder)}. Is this that visit?`
            : 'This vehicle is already on the board.'}
        </Notice>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ownerRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: SPACING.xs },
  owner: { paddingVertical: SPACING.xs },
});

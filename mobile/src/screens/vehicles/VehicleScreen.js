import { isOrderBooked, isOrderInCorrection, isOrderInShop, isOrderOpen } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../../hooks/useCompany';
import { useOrderHistory } from '../../hooks/useOrderHistory';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectCustomer, selectVehicle } from '../../store/recordSelectors';
import { formatVehicleLabel } from '../../utils/textFormat';
import CustomerRow from '../customers/CustomerRow';
import { useServiceRecordAction } from '../history/useServiceRecordAction';
import OrderHistoryCard from '../orders/OrderHistoryCard';
import OrderRow from '../orders/OrderRow';
import DeclinedWorkCard from '../quotes/DeclinedWorkCard';
import VehicleMenuButton from './VehicleMenuButton';
import VehicleSummaryCard from './VehicleSummaryCard';

function OpenOrdersCard({ title, icon, orders }) {
  if (orders.length === 0) {
    return null;
  }
  return (
    <Card title={title} icon={icon} isList>
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </Card>
  );
}

function VehicleDetails({ vehicle }) {
  const { id: vehicleId, customerId } = vehicle;
  const navigation = useNavigation();
  const customer = useSelector((state) => selectCustomer(state, customerId));
  const canManage = usePermission('manageCustomers');
  const history = useOrderHistory('vehicleId', vehicleId);
  const serviceRecordAction = useServiceRecordAction(vehicle, history);
  const closedOrders = history.orders.filter((order) => !isOrderOpen(order));
  const [handleEdit] = useWriteAction(() => navigation.navigate('VehicleForm', { vehicleId }));
  const [handleNewOrder] = useWriteAction(() => navigation.navigate('NewOrder', { vehicleId }));

  return (
    <Screen
      title="Vehicle"
      actions={
        canManage && (
          <>
            <IconButton icon="pencil-outline" label="Edit vehicle" onPress={handleEdit} />
            <VehicleMenuButton vehicle={vehicle} />
          </>
        )
      }
      footer={
        canManage && (
          <Button icon="plus" onPress={handleNewOrder}>
            New order
          </Button>
        )
      }
    >
      <ScrollContent canRefresh onRefresh={history.refresh}>
        <VehicleSummaryCard vehicle={vehicle} />
        {customer && (
          <Card isList>
            <CustomerRow customer={customer} onPress={() => navigation.navigate('Customer', { customerId })} />
          </Card>
        )}
        <OpenOrdersCard title="In the shop now" icon="car-wrench" orders={history.orders.filter(isOrderInShop)} />
        <OpenOrdersCard title="Booked" icon="calendar-blank-outline" orders={history.orders.filter(isOrderBooked)} />
        <OpenOrdersCard
          title="Being corrected"
          icon="pencil-outline"
          orders={history.orders.filter(isOrderInCorrection)}
        />
        <DeclinedWorkCard vehicle={vehicle} />
        <OrderHistoryCard
          title="Service history"
          orders={closedOrders}
          loadState={history.loadState}
          action={serviceRecordAction}
          onShowAll={() =>
            navigation.navigate('OrderHistory', {
              fieldName: 'vehicleId',
              id: vehicleId,
              subtitle: formatVehicleLabel(vehicle),
            })
          }
        />
      </ScrollContent>
    </Screen>
  );
}

export default function VehicleScreen({ route }) {
  const vehicle = useSelector((state) => selectVehicle(state, route.params.vehicleId));
  return vehicle ? (
    <VehicleDetails vehicle={vehicle} />
  ) : (
    <MissingRecordScreen title="Vehicle" recordId={route.params.vehicleId} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../../hooks/useCompany';
import { useOrderHistory } from '../../hooks/useOrderHistory';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectCustomer } from '../../store/recordSelectors';
import OrderHistoryCard from '../orders/OrderHistoryCard';
import CustomerBalanceCard from '../payments/CustomerBalanceCard';
import RemindersCard from '../reminders/RemindersCard';
import CustomerContactCard from './CustomerContactCard';
import CustomerVehiclesCard from './CustomerVehiclesCard';
import { useDeleteCustomer } from './useDeleteCustomer';

function CustomerDetails({ customer }) {
  const customerId = customer.id;
  const navigation = useNavigation();
  const canManage = usePermission('manageCustomers');
  const canViewContact = usePermission('viewContactDetails');
  const history = useOrderHistory('customerId', customerId, { isPreview: true });
  const [handleEdit] = useWriteAction(() => navigation.navigate('CustomerForm', { customerId }));
  const [handleNewOrder] = useWriteAction(() => navigation.navigate('NewOrder', { customerId }));
  const handleDelete = useDeleteCustomer(customer);

  return (
    <Screen
      title={customer.name}
      subtitle={`Customer since ${new Date(customer.createdAt).getFullYear()}`}
      actions={canManage && <IconButton icon="pencil-outline" label="Edit customer" onPress={handleEdit} />}
      footer={
        canManage && (
          <Button icon="plus" onPress={handleNewOrder}>
            New order
          </Button>
        )
      }
    >
      <ScrollContent canRefresh onRefresh={history.refresh}>
        {canViewContact && <CustomerContactCard customer={customer} />}
        <CustomerBalanceCard customerId={customerId} />
        <CustomerVehiclesCard customerId={customerId} />
        <RemindersCard customerId={customerId} />
        <OrderHistoryCard
          title="Orders"
          orders={history.orders}
          loadState={history.loadState}
          showsPlate
          onShowAll={() =>
            navigation.navigate('OrderHistory', { fieldName: 'customerId', id: customerId, subtitle: customer.name })
          }
        />
        {canManage && (
          <Button variant="link" icon="trash-can-outline" onPress={handleDelete}>
            Delete customer
          </Button>
        )}
      </ScrollContent>
    </Screen>
  );
}

export default function CustomerScreen({ route }) {
  const customer = useSelector((state) => selectCustomer(state, route.params.customerId));
  return customer ? (
    <CustomerDetails customer={customer} />
  ) : (
    <MissingRecordScreen title="Customer" recordId={route.params.customerId} />
  );
}

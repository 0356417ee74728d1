import {
  calculatePaidTotal,
  canChangeOrderCustomer,
  createCustomerSchema,
  hasRefundableAmount,
} from '@hoistbook/domain';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { moveVehicle } from '../../actions/customerActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Checkbox from '../../components/forms/Checkbox';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import { selectCustomer, selectOpenOrders } from '../../store/recordSelectors';
import { formatOrderTitle, formatVehicleLabel, joinDetails } from '../../utils/textFormat';

const schema = createCustomerSchema.pick({ name: true, phone: true });

function describeOrder(order, formatAmount) {
  const paidTotal = calculatePaidTotal(order);
  return joinDetails(
    formatOrderTitle(order),
    hasRefundableAmount(order) && `${formatAmount(paidTotal)} paid moves with it`,
  );
}

/** Moves `vehicle` to `customer`, and offers to move its open orders too. */
export default function MoveVehicleSheet({ vehicle, customer, onClose }) {
  const dispatch = useDispatch();
  const formatAmount = useAmountFormat();
  const ownerName = useSelector((state) => selectCustomer(state, vehicle.customerId)?.name);
  const [movesOrders, setMovesOrders] = useState(true);
  const orders = useSelector(selectOpenOrders).filter(
    (order) => order.vehicleId === vehicle.id && order.customerId !== customer.id && canChangeOrderCustomer(order),
  );
  const form = useForm({
    schema,
    initialValues: { name: customer.name ?? '', phone: '' },
    async onSubmit({ name, phone }) {
      const buyer = { ...customer, name };
      await dispatch(moveVehicle({ vehicle, orders: movesOrders ? orders : [], customer: buyer, phone }));
      onClose();
    },
  });

  return (
    <Sheet
      title={`Move ${formatVehicleLabel(vehicle)} to ${customer.name ?? 'a new customer'}?`}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" onPress={onClose}>
            Keep the owner
          </Button>
          <SubmitButton form={form}>Move</SubmitButton>
        </Columns>
      }
    >
      <Text color="secondaryText">
        It belongs to {ownerName} now. Orders that are closed or have a receipt keep the customer they were made for.
      </Text>
      {!customer.name && <TextField form={form} name="name" label="Buyer’s name" kind="name" autoFocus />}
      {!customer.phone && <TextField form={form} name="phone" label="Buyer’s phone" kind="phone" />}
      {orders.length > 0 && (
        <Checkbox
          label={orders.length === 1 ? 'Move the open order too' : 'Move the open orders too'}
          hint={orders.map((order) => describeOrder(order, formatAmount)).join('\n')}
          isChecked={movesOrders}
          onChange={setMovesOrders}
        />
      )}
    </Sheet>
  );
}

import { areLinesLocked, buildRepeatedLine } from '@hoistbook/domain';

import { selectCustomer, selectOpenOrders } from '../store/recordSelectors';
import { selectCompany } from '../store/sessionSelectors';
import { buildEditWrite, queueWrites } from '../sync/queueWrites';
import { getChangedFields } from '../utils/formValues';

/** Returns the writes that tax the lines of `order` for `customer`, when its exemption differs from the stored customer's. */
function buildTaxRateWrites(state, order, customer) {
  if (areLinesLocked(order) || Boolean(customer.isTaxExempt) === selectCustomer(state, order.customerId).isTaxExempt) {
    return [];
  }
  const pricing = { company: selectCompany(state), customer };
  return order.lines
    .map((line) => ({ line, taxRate: buildRepeatedLine(pricing, line).taxRate }))
    .filter(({ line, taxRate }) => taxRate !== line.taxRate)
    .map(({ line, taxRate }) => ({ type: 'updateLine', payload: { orderId: order.id, id: line.id, taxRate } }));
}

/** Queues the fields of `data` that differ from `customer`. A changed tax exemption also applies to the open orders. */
export function editCustomer(customer, data) {
  return async (dispatch, getState) => {
    const changes = getChangedFields(customer, data);
    if (Object.keys(changes).length === 0) {
      return;
    }
    const retaxedOrders = selectOpenOrders(getState()).filter(
      (order) => 'isTaxExempt' in changes && order.customerId === customer.id,
    );
    await dispatch(
      queueWrites([
        buildEditWrite('updateCustomer', { ids: { id: customer.id }, record: customer, changes }),
        ...retaxedOrders.flatMap((order) => buildTaxRateWrites(getState(), order, data)),
      ]),
    );
  };
}

function buildBuyerWrites(customer, phone) {
  const { id, name, isNew } = customer;
  if (isNew) {
    return [{ type: 'createCustomer', payload: { id, name, phone: customer.phone ?? phone } }];
  }
  return phone ? [{ type: 'updateCustomer', payload: { id, phone } }] : [];
}

/** Moves `vehicle` and its open `orders` to `customer`, who can be an unsaved `{ id, name, phone, isNew }`. */
export function moveVehicle({ vehicle, orders, customer, phone }) {
  return (dispatch, getState) =>
    dispatch(
      queueWrites([
        ...buildBuyerWrites(customer, phone),
        { type: 'updateVehicle', payload: { id: vehicle.id, customerId: customer.id } },
        ...orders.flatMap((order) => [
          { type: 'updateOrder', payload: { id: order.id, customerId: customer.id } },
          ...buildTaxRateWrites(getState(), order, customer),
        ]),
      ]),
    );
}

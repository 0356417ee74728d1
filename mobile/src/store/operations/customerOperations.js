import { buildCustomerSearchText, listCustomerChildren } from '@hoistbook/domain';

import { listRecordsByField } from '../recordTable';
import { updateOrderSummaries } from './orderSummaries';
import { defineRecordOperations, deleteChildRecords } from './recordOperations';

const operations = defineRecordOperations({
  recordType: 'customer',
  tableName: 'customers',
  deriveFields: (customer) => ({ searchText: buildCustomerSearchText(customer) }),
});

export const customerOperations = {
  createCustomer: operations.create,
  updateCustomer: operations.update,
  deleteCustomer: {
    ...operations.delete,
    listChildren: ({ vehicles, reminders }, { id }) =>
      listCustomerChildren(
        listRecordsByField(vehicles, 'customerId', id),
        listRecordsByField(reminders, 'customerId', id),
      ),
    applyWrite(editor, { id }) {
      const vehicleIds = listRecordsByField(editor.tables.vehicles, 'customerId', id).map((vehicle) => vehicle.id);
      updateOrderSummaries(editor, { customerId: id, vehicleIds });
      editor.deleteRecord('customers', id);
      deleteChildRecords(editor, 'vehicles', 'customerId', id);
      deleteChildRecords(editor, 'reminders', 'customerId', id);
    },
  },
};

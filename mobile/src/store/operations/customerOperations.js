import { buildCustomerSearchText } from '@hoistbook/domain';
import { current } from '@reduxjs/toolkit';

import { deleteRecord, listRecords } from '../../store/recordTable';
import { defineRecordOperations } from './recordOperations';

const operations = defineRecordOperations({
  tableName: 'customers',
  deriveFields: (customer) => ({ searchText: buildCustomerSearchText(customer) }),
});

export const customerOperations = {
  createCustomer: operations.create,
  updateCustomer: operations.update,
  deleteCustomer: {
    ...operations.delete,
    apply(tables, { id }) {
      deleteRecord(tables.customers, id);
      for (const vehicle of listRecords(current(tables.vehicles)).filter(({ customerId }) => customerId === id)) {
        deleteRecord(tables.vehicles, vehicle.id);
      }
    },
  },
};

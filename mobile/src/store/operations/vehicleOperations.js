import { buildVehicleSearchText } from '@hoistbook/domain';

import { defineRecordOperations, listCustomerAndVehicle } from './recordOperations';

const operations = defineRecordOperations({
  recordType: 'vehicle',
  tableName: 'vehicles',
  deriveFields: (vehicle) => ({ searchText: buildVehicleSearchText(vehicle) }),
});

export const vehicleOperations = {
  createVehicle: { ...operations.create, listParents: listCustomerAndVehicle },
  updateVehicle: operations.update,
  deleteVehicle: operations.delete,
};

import { buildVehicleSearchText } from '@hoistbook/domain';

import { defineRecordOperations } from './recordOperations';

const operations = defineRecordOperations({
  tableName: 'vehicles',
  defaults: { mileage: null, lastVisitAt: null, declinedLines: [] },
  deriveFields: (vehicle) => ({ searchText: buildVehicleSearchText(vehicle) }),
});

export const vehicleOperations = {
  createVehicle: operations.create,
  updateVehicle: operations.update,
  deleteVehicle: operations.delete,
};

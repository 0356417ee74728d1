import { buildVehicleSearchText, resolvePlate } from '@hoistbook/domain';

import { updateOrderSummaries } from './orderSummaries';
import { defineRecordOperations, listCustomerAndVehicle } from './recordOperations';

const operations = defineRecordOperations({
  recordType: 'vehicle',
  tableName: 'vehicles',
  deriveFields: (vehicle) => ({ searchText: buildVehicleSearchText(vehicle) }),
});

function addPlateResolution(operation) {
  function applyWrite(editor, payload, write) {
    const vehicle = editor.getRecord('vehicles', payload.id) ?? payload;
    operation.applyWrite(editor, { ...payload, ...resolvePlate(vehicle, payload) }, write);
  }
  return { ...operation, applyWrite };
}

function deleteVehicle(editor, { id }) {
  updateOrderSummaries(editor, { vehicleIds: [id] });
  editor.deleteRecord('vehicles', id);
}

export const vehicleOperations = {
  createVehicle: { ...addPlateResolution(operations.create), listParents: listCustomerAndVehicle },
  updateVehicle: addPlateResolution(operations.update),
  deleteVehicle: { ...operations.delete, applyWrite: deleteVehicle },
};

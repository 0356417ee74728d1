import { useState } from 'react';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/forms/Checkbox';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { queueEdit } from '../../sync/queueWrites';
import VehicleRow from './VehicleRow';

/**
 * Closes with `{ existingVehicle }` to use `vehicle`, or with `{}` to save the typed one. It offers to give `vehicle` the
 * optional `newPlate`.
 */
export default function SimilarVehicleSheet({ vehicle, hasSameVin, newPlate, onClose }) {
  const dispatch = useDispatch();
  const [changesPlate, setChangesPlate] = useState(Boolean(newPlate));
  const [handleUse] = useAction(async () => {
    if (changesPlate) {
      await dispatch(
        queueEdit('updateVehicle', { ids: { id: vehicle.id }, record: vehicle, data: { plate: newPlate } }),
      );
    }
    onClose({ existingVehicle: vehicle });
  });

  return (
    <Sheet
      title="Is it this vehicle?"
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" onPress={() => onClose({})}>
            No, it’s a different one
          </Button>
          <Button onPress={handleUse}>Use this vehicle</Button>
        </>
      }
    >
      <Text color="secondaryText">
        A vehicle with {hasSameVin ? 'the same VIN' : 'nearly the same plate'} is on file. Use it to keep its history in
        one place.
      </Text>
      <Card isList>
        <VehicleRow vehicle={vehicle} showsCustomer />
      </Card>
      {Boolean(newPlate) && (
        <Checkbox label={`Change its plate to ${newPlate}`} isChecked={changesPlate} onChange={setChangesPlate} />
      )}
    </Sheet>
  );
}

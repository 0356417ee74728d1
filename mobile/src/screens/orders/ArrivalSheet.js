import {
  createOrderSchema,
  findSimilarVehicle,
  isPlatePlaceholder,
  parseTypedInteger,
  vehicleFields,
} from '@hoistbook/domain';
import { useSelector, useStore } from 'react-redux';

import { recordArrival } from '../../actions/orderActions';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { selectVehicle, selectVehicles } from '../../store/recordSelectors';
import { queueEdit } from '../../sync/queueWrites';
import { createFieldError } from '../../utils/AppError';
import { buildTextValues } from '../../utils/formValues';
import { formatVehicleName } from '../../utils/textFormat';
import IntakeMileageField from './IntakeMileageField';

const arrivalSchema = createOrderSchema.pick({ intakeMileage: true }).extend({ plate: vehicleFields.plate });

function parseArrivalValues({ plate, intakeMileage }) {
  const hasPlate = plate.trim() !== '' && !isPlatePlaceholder(plate);
  return { plate: hasPlate ? plate : undefined, intakeMileage: parseTypedInteger(intakeMileage) };
}

function assertPlateIsNew(state, plate) {
  const vehicle = findSimilarVehicle(selectVehicles(state), { plate });
  if (vehicle) {
    throw createFieldError('plate', `${vehicle.plate} is already on file: ${formatVehicleName(vehicle)}.`);
  }
}

/** Checks in the vehicle of a booked `order`, and asks for the plate that the caller did not give. */
export default function ArrivalSheet({ order, onClose }) {
  const store = useStore();
  const confirmMileage = useMileageConfirmation();
  const vehicle = useSelector((state) => selectVehicle(state, order.vehicleId));
  const needsPlate = vehicle?.hasPlate === false;
  const form = useForm({
    schema: arrivalSchema,
    initialValues: { plate: '', ...buildTextValues(order, ['intakeMileage']) },
    parseValues: parseArrivalValues,
    async onSubmit({ plate, intakeMileage }) {
      assertPlateIsNew(store.getState(), plate);
      const confirmation = await confirmMileage(intakeMileage, vehicle);
      if (confirmation) {
        if (plate) {
          await store.dispatch(
            queueEdit('updateVehicle', { ids: { id: vehicle.id }, record: vehicle, data: { plate } }),
          );
        }
        await store.dispatch(recordArrival(order, { intakeMileage, ...confirmation }));
        onClose();
      }
    },
  });

  return (
    <Sheet
      title="The vehicle is here"
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form}>Check in</SubmitButton>}
    >
      {needsPlate && (
        <TextField
          form={form}
          name="plate"
          label="Plate"
          kind="code"
          hint="Leave it empty if there is none."
          nextField="intakeMileage"
          autoFocus
        />
      )}
      <IntakeMileageField form={form} vehicle={vehicle} submitsForm autoFocus={!needsPlate} />
    </Sheet>
  );
}

import { parseTypedInteger } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useDispatch, useStore } from 'react-redux';

import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useCompany } from '../../hooks/useCompany';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { selectVehicle } from '../../store/recordSelectors';
import { queueEdit, queueWrite } from '../../sync/queueWrites';
import { buildTextValues } from '../../utils/formValues';
import VehicleFields from './VehicleFields';
import { assertPlateIsUnique, VEHICLE_FIELD_NAMES, vehicleFormSchema } from './vehicleForm';

/** Edits `route.params.vehicleId`, or creates a vehicle for `route.params.customerId`. */
export default function VehicleFormScreen({ route: { params } }) {
  const store = useStore();
  const dispatch = useDispatch();
  const { distanceUnit } = useCompany();
  const confirmMileage = useMileageConfirmation();
  const vehicle = useInitialRecord((state) => selectVehicle(state, params.vehicleId));
  const form = useForm({
    schema: vehicleFormSchema,
    initialValues: buildTextValues(vehicle, [...VEHICLE_FIELD_NAMES, 'mileage']),
    parseValues: (values) => ({ ...values, mileage: parseTypedInteger(values.mileage) }),
    onSubmit: handleSubmit,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function handleSubmit(data) {
    const id = vehicle?.id ?? randomUUID();
    assertPlateIsUnique(store.getState(), { id, plate: data.plate });
    const confirmation = await confirmMileage(data.mileage, vehicle);
    if (!confirmation) {
      return;
    }
    await dispatch(
      vehicle
        ? queueEdit('updateVehicle', { ids: { id }, record: vehicle, data: { ...data, ...confirmation } })
        : queueWrite('createVehicle', { id, customerId: params.customerId, ...data }),
    );
    leaveScreen();
  }

  return (
    <Screen title={vehicle ? 'Edit vehicle' : 'New vehicle'} leading="close" footer={<SubmitButton form={form} />}>
      <ScrollContent>
        <Card title="Vehicle" icon="car-outline">
          <VehicleFields form={form} nextField="mileage" />
          <TextField form={form} name="mileage" label="Mileage" kind="integer" suffix={distanceUnit} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

import { parseTypedInteger } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useDispatch } from 'react-redux';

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
import { selectCustomer, selectVehicle } from '../../store/recordSelectors';
import { queueEdit, queueWrite } from '../../sync/queueWrites';
import { buildTextValues, getChangedFields } from '../../utils/formValues';
import { useDuplicateCheck } from './useDuplicateCheck';
import VehicleFields from './VehicleFields';
import { buildVehicleValues, parseVehicleValues, vehicleFormSchema } from './vehicleForm';

/** Edits `route.params.vehicleId`, or creates a vehicle for `route.params.customerId`. */
export default function VehicleFormScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const { distanceUnit } = useCompany();
  const checkDuplicate = useDuplicateCheck();
  const confirmMileage = useMileageConfirmation();
  const vehicle = useInitialRecord((state) => selectVehicle(state, params.vehicleId));
  const customer = useInitialRecord((state) => selectCustomer(state, params.customerId));
  const form = useForm({
    schema: vehicleFormSchema,
    initialValues: { ...buildVehicleValues(vehicle), ...buildTextValues(vehicle, ['mileage']) },
    parseValues: (values) => ({ ...parseVehicleValues(values), mileage: parseTypedInteger(values.mileage) }),
    onSubmit: handleSubmit,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function saveVehicle(data) {
    const confirmation = await confirmMileage(data.mileage, vehicle);
    if (!confirmation) {
      return;
    }
    await dispatch(
      vehicle
        ? queueEdit('updateVehicle', { ids: { id: vehicle.id }, record: vehicle, data: { ...data, ...confirmation } })
        : queueWrite('createVehicle', { id: randomUUID(), customerId: customer.id, ...data }),
    );
    leaveScreen();
  }

  async function handleSubmit(data) {
    const typedValues = vehicle ? { ...getChangedFields(vehicle, data), id: vehicle.id } : data;
    const result = await checkDuplicate(typedValues, customer);
    if (result?.existingVehicle) {
      leaveScreen(() => navigation.replace('Vehicle', { vehicleId: result.existingVehicle.id }));
    } else if (result) {
      await saveVehicle(data);
    }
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

import { canBookOrder, isOrderBooked } from '@hoistbook/domain';
import { useSelector, useStore } from 'react-redux';

import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { selectOrder, selectVehicle } from '../../store/recordSelectors';
import { getServerTimestamp } from '../../sync/clockOffset';
import { queueEdit } from '../../sync/queueWrites';
import { getChangedFields } from '../../utils/formValues';
import { formatOrderTitle } from '../../utils/textFormat';
import IntakeCards from './IntakeCards';
import { buildIntakeValues, intakeSchema, parseIntakeValues } from './intakeForm';

export default function IntakeFormScreen({ route }) {
  const store = useStore();
  const { clock } = useServices();
  const confirmMileage = useMileageConfirmation();
  const order = useInitialRecord((state) => selectOrder(state, route.params.orderId));
  const vehicle = useSelector((state) => selectVehicle(state, order.vehicleId));
  const form = useForm({
    schema: intakeSchema,
    initialValues: buildIntakeValues(order),
    parseValues: parseIntakeValues,
    onSubmit: handleSubmit,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function handleSubmit(data) {
    const confirmation = await confirmMileage(getChangedFields(order, data).intakeMileage, vehicle);
    if (!confirmation) {
      return;
    }
    const hasJustArrived = isOrderBooked(order) && !form.values.isBooked;
    const arrival = hasJustArrived && { arrivedAt: getServerTimestamp(store.getState(), clock) };
    await store.dispatch(
      queueEdit('updateOrder', {
        ids: { id: order.id },
        record: order,
        data: { ...data, ...arrival, ...confirmation },
      }),
    );
    leaveScreen();
  }

  return (
    <Screen
      title="Edit order details"
      subtitle={formatOrderTitle(order)}
      leading="close"
      footer={<SubmitButton form={form} />}
    >
      <ScrollContent>
        <IntakeCards form={form} vehicle={vehicle} canBook={canBookOrder(order)} />
      </ScrollContent>
    </Screen>
  );
}

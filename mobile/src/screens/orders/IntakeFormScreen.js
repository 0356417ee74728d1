import { useDispatch, useSelector } from 'react-redux';

import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { selectOrder, selectVehicle } from '../../store/recordSelectors';
import { queueEdit } from '../../sync/queueWrites';
import { buildTextValues } from '../../utils/formValues';
import { formatOrderTitle } from '../../utils/textFormat';
import IntakeCards from './IntakeCards';
import { intakeSchema, parseIntakeValues } from './intakeForm';

export default function IntakeFormScreen({ route }) {
  const dispatch = useDispatch();
  const confirmMileage = useMileageConfirmation();
  const order = useInitialRecord((state) => selectOrder(state, route.params.orderId));
  const vehicle = useSelector((state) => selectVehicle(state, order.vehicleId));
  const form = useForm({
    schema: intakeSchema,
    initialValues: {
      ...buildTextValues(order, ['complaint', 'intakeMileage']),
      assignedTo: order.assignedTo,
      promisedAt: order.promisedAt,
    },
    parseValues: parseIntakeValues,
    onSubmit: handleSubmit,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function handleSubmit(data) {
    const confirmation =
      data.intakeMileage === order.intakeMileage ? {} : await confirmMileage(data.intakeMileage, vehicle);
    if (confirmation) {
      await dispatch(
        queueEdit('updateOrder', { ids: { id: order.id }, record: order, data: { ...data, ...confirmation } }),
      );
      leaveScreen();
    }
  }

  return (
    <Screen
      title="Edit job details"
      subtitle={formatOrderTitle(order)}
      leading="close"
      footer={<SubmitButton form={form} />}
    >
      <ScrollContent>
        <IntakeCards form={form} vehicle={vehicle} />
      </ScrollContent>
    </Screen>
  );
}

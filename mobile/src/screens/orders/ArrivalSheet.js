import { createOrderSchema, parseTypedInteger } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { recordArrival } from '../../actions/orderActions';
import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { selectVehicle } from '../../store/recordSelectors';
import { buildTextValues } from '../../utils/formValues';
import IntakeMileageField from './IntakeMileageField';

const arrivalSchema = createOrderSchema.pick({ intakeMileage: true });

/** Checks in the vehicle of a booked `order`. */
export default function ArrivalSheet({ order, onClose }) {
  const dispatch = useDispatch();
  const confirmMileage = useMileageConfirmation();
  const vehicle = useSelector((state) => selectVehicle(state, order.vehicleId));
  const form = useForm({
    schema: arrivalSchema,
    initialValues: buildTextValues(order, ['intakeMileage']),
    parseValues: ({ intakeMileage }) => ({ intakeMileage: parseTypedInteger(intakeMileage) }),
    async onSubmit({ intakeMileage }) {
      const confirmation = await confirmMileage(intakeMileage, vehicle);
      if (confirmation) {
        await dispatch(recordArrival(order, { intakeMileage, ...confirmation }));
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
      <IntakeMileageField form={form} vehicle={vehicle} submitsForm autoFocus />
    </Sheet>
  );
}

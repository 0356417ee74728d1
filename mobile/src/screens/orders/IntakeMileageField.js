import TextField from '../../components/forms/TextField';
import { useCompany } from '../../hooks/useCompany';
import { formatMileage } from '../../utils/numberFormat';

/** `vehicle` is undefined while it is being created. The other props go to the TextField. */
export default function IntakeMileageField({ vehicle, ...fieldProps }) {
  const { distanceUnit } = useCompany();
  const recordedMileage = formatMileage(vehicle?.mileage, distanceUnit);
  return (
    <TextField
      name="intakeMileage"
      label="Mileage"
      kind="integer"
      suffix={distanceUnit}
      hint={recordedMileage && `Last recorded: ${recordedMileage}`}
      {...fieldProps}
    />
  );
}

import { normalizePlate, normalizeSearchValue } from '@hoistbook/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Columns from '../../components/Columns';
import ChipGroup from '../../components/forms/ChipGroup';
import TextField from '../../components/forms/TextField';
import { selectVehicles } from '../../store/recordSelectors';
import { formatVehicleName } from '../../utils/textFormat';
import { selectModelsByMake, suggestMakes, suggestModels } from './vehicleSuggestions';

function SuggestedField({ form, name, label, suggestions, nextField }) {
  function handlePick(suggestion) {
    form.setValue(name, suggestion);
    form.focusField(nextField);
  }

  return (
    <View>
      <TextField form={form} name={name} label={label} kind="name" nextField={nextField} />
      <ChipGroup options={suggestions.map((value) => ({ value, label: value }))} onChange={handlePick} />
    </View>
  );
}

/** Names a vehicle whose plate differs from `typedPlate` only in its separators. */
function selectPlateHint(state, typedPlate) {
  const [plate, searchText] = [normalizePlate(typedPlate), normalizeSearchValue(typedPlate)];
  const vehicle = selectVehicles(state).find(
    (candidate) => candidate.searchText === searchText && candidate.plate !== plate,
  );
  return vehicle && `A similar plate is on file: ${vehicle.plate}, ${formatVehicleName(vehicle)}.`;
}

/** The fields of VEHICLE_FIELD_NAMES. The return key of the last one moves to `nextField`. */
export default function VehicleFields({ form, nextField }) {
  const modelsByMake = useSelector(selectModelsByMake);
  const plateHint = useSelector((state) => selectPlateHint(state, form.values.plate));
  return (
    <>
      <TextField form={form} name="plate" label="Plate" kind="code" hint={plateHint} nextField="make" />
      <SuggestedField
        form={form}
        name="make"
        label="Make"
        suggestions={suggestMakes(modelsByMake, form.values)}
        nextField="model"
      />
      <SuggestedField
        form={form}
        name="model"
        label="Model"
        suggestions={suggestModels(modelsByMake, form.values)}
        nextField="year"
      />
      <Columns>
        <TextField form={form} name="year" label="Year" kind="integer" nextField="color" />
        <TextField form={form} name="color" label="Color" kind="name" nextField="vin" />
      </Columns>
      <TextField form={form} name="vin" label="VIN" kind="code" nextField={nextField} />
    </>
  );
}

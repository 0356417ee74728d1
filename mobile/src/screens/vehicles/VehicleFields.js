import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Columns from '../../components/Columns';
import ChipGroup from '../../components/forms/ChipGroup';
import TextField from '../../components/forms/TextField';
import PlateField from './PlateField';
import { selectModelsByMake, suggestMakes, suggestModels } from './vehicleSuggestions';

function SuggestedField({ form, name, label, suggestions, nextField }) {
  function handlePick(suggestion) {
    form.setValue(name, suggestion);
    form.focusField(nextField);
  }

  return (
    <View>
      <TextField form={form} name={name} label={label} kind="name" nextField={nextField} />
      <ChipGroup isSingleLine options={suggestions.map((value) => ({ value, label: value }))} onChange={handlePick} />
    </View>
  );
}

/** The fields of `buildVehicleValues`. The return key of the last one moves to `nextField`. */
export default function VehicleFields({ form, nextField }) {
  const modelsByMake = useSelector(selectModelsByMake);
  return (
    <>
      <PlateField form={form} />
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

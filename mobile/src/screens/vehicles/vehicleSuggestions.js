import { normalizeSearchValue } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { VEHICLE_MAKES } from '../../constants/vehicleMakes';
import { selectVehicles } from '../../store/recordSelectors';

const MAX_SUGGESTION_COUNT = 4;

/** Maps each make that the shop has seen, as it was typed, to a Set of its models. */
export const selectModelsByMake = createSelector([selectVehicles], (vehicles) => {
  const modelsByMake = new Map();
  for (const { make, model } of vehicles) {
    modelsByMake.set(make, (modelsByMake.get(make) ?? new Set()).add(model));
  }
  return modelsByMake;
});

/** Returns the first spelling of each of `names` that starts with `typedText`, except `typedText` itself. */
function suggestNames(names, typedText) {
  const prefix = normalizeSearchValue(typedText);
  const keys = names.map(normalizeSearchValue);
  return names
    .filter(
      (name, index) => keys[index].startsWith(prefix) && keys.indexOf(keys[index]) === index && name !== typedText,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function suggestMakes(modelsByMake, { make }) {
  return suggestNames([...VEHICLE_MAKES, ...modelsByMake.keys()], make);
}

export function suggestModels(modelsByMake, { make, model }) {
  const entries = [...modelsByMake].filter(
    ([seenMake]) => normalizeSearchValue(seenMake) === normalizeSearchValue(make),
  );
  return suggestNames(entries.flatMap(([, models]) => [...models]).sort(), model);
}

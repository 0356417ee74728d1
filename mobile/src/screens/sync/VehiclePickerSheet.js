import { useState } from 'react';
import { useSelector } from 'react-redux';

import SearchSheet from '../../components/overlays/SearchSheet';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useVehicleSearch } from '../../hooks/useRecordSearch';
import { selectVehicles } from '../../store/recordSelectors';
import VehicleRow from '../vehicles/VehicleRow';

/** Closes with the picked vehicle. */
export default function VehiclePickerSheet({ onClose }) {
  const [query, setQuery] = useState('');
  const vehicles = useSelector(selectVehicles);
  const matches = useVehicleSearch(query);
  const lookupState = useNumberLookup(query);
  return (
    <SearchSheet
      title="Choose a vehicle"
      placeholder="Plate, name or phone"
      query={query}
      onChangeQuery={setQuery}
      items={query.trim() === '' ? vehicles : matches}
      renderRow={(vehicle) => <VehicleRow vehicle={vehicle} showsCustomer onPress={() => onClose(vehicle)} />}
      lookupState={lookupState}
      onClose={onClose}
    />
  );
}

import { useState } from 'react';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import SearchField from '../../components/forms/SearchField';
import ListRow from '../../components/lists/ListRow';
import { selectCustomer, selectCustomerVehicles } from '../../store/recordSelectors';
import { useCustomerVehicles } from '../customers/useCustomerVehicles';
import VehicleMatchRows, { MAX_VEHICLE_COUNT } from './VehicleMatchRows';

/** Picks one of the vehicles of `customerId`, with a search when they do not all fit. */
export default function CustomerVehiclePicker({ customerId, onPickVehicle, onNewVehicle }) {
  const [query, setQuery] = useState('');
  const customerName = useSelector((state) => selectCustomer(state, customerId)?.name);
  const needsSearch = useSelector((state) => selectCustomerVehicles(state, customerId).length > MAX_VEHICLE_COUNT);
  const vehicles = useCustomerVehicles(customerId, query);

  return (
    <>
      {needsSearch && <SearchField placeholder="Plate, make or model" onChangeText={setQuery} autoFocus />}
      <Card title="Which vehicle?" icon="car-outline" isList>
        <VehicleMatchRows vehicles={vehicles} onPick={onPickVehicle} />
        <ListRow icon="plus" title={`New vehicle for ${customerName}`} onPress={() => onNewVehicle(customerId)} />
      </Card>
    </>
  );
}

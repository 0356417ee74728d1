import { useState } from 'react';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/forms/SearchField';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import Screen from '../../components/Screen';
import { selectCustomer } from '../../store/recordSelectors';
import VehicleRow from '../vehicles/VehicleRow';
import { useCustomerVehicles } from './useCustomerVehicles';

export default function CustomerVehiclesScreen({ navigation, route }) {
  const { customerId } = route.params;
  const [query, setQuery] = useState('');
  const customerName = useSelector((state) => selectCustomer(state, customerId)?.name);
  const vehicles = useCustomerVehicles(customerId, query);

  return (
    <Screen title="All vehicles" subtitle={customerName}>
      <ListToolbar>
        <SearchField placeholder="Plate, make or model" value={query} onChangeText={setQuery} />
      </ListToolbar>
      <GroupedList
        query={query}
        sections={[{ key: 'vehicles', data: vehicles }]}
        renderRow={(vehicle) => (
          <VehicleRow vehicle={vehicle} onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })} />
        )}
        emptyState={
          <EmptyState icon="magnify" title="No matches" message="Check the spelling, or try fewer letters." />
        }
      />
    </Screen>
  );
}

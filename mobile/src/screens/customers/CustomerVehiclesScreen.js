import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import GroupedList from '../../components/lists/GroupedList';
import SearchEmptyState from '../../components/lists/SearchEmptyState';
import SearchView from '../../components/lists/SearchView';
import Screen from '../../components/Screen';
import { selectCustomer } from '../../store/recordSelectors';
import VehicleRow from '../vehicles/VehicleRow';
import { useCustomerVehicles } from './useCustomerVehicles';

function VehicleList({ customerId, query }) {
  const navigation = useNavigation();
  const vehicles = useCustomerVehicles(customerId, query);
  return (
    <GroupedList
      query={query}
      sections={[{ key: 'vehicles', data: vehicles }]}
      renderRow={(vehicle) => (
        <VehicleRow vehicle={vehicle} onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })} />
      )}
      emptyState={<SearchEmptyState />}
    />
  );
}

export default function CustomerVehiclesScreen({ route }) {
  const { customerId } = route.params;
  const customerName = useSelector((state) => selectCustomer(state, customerId)?.name);
  return (
    <Screen title="All vehicles" subtitle={customerName}>
      <SearchView
        placeholder="Plate, make or model"
        renderResults={(query) => <VehicleList customerId={customerId} query={query} />}
      />
    </Screen>
  );
}

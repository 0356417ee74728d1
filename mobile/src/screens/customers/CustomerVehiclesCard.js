import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectCustomerVehicles } from '../../store/recordSelectors';
import VehicleRow from '../vehicles/VehicleRow';

export default function CustomerVehiclesCard({ customerId }) {
  const navigation = useNavigation();
  const vehicles = useSelector((state) => selectCustomerVehicles(state, customerId));
  const canManage = usePermission('manageCustomers');
  const [handleAdd] = useWriteAction(() => navigation.navigate('VehicleForm', { customerId }));

  return (
    <Card
      title="Vehicles"
      icon="car-outline"
      isList
      action={canManage && { label: '+ Add', name: 'Add vehicle', onPress: handleAdd }}
    >
      {vehicles.map((vehicle) => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
        />
      ))}
      {vehicles.length === 0 && <MessageRow>No vehicles yet.</MessageRow>}
    </Card>
  );
}

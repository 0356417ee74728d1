import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import PreviewRows from '../../components/lists/PreviewRows';
import { usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import VehicleRow from '../vehicles/VehicleRow';
import { useCustomerVehicles } from './useCustomerVehicles';

export default function CustomerVehiclesCard({ customerId }) {
  const navigation = useNavigation();
  const vehicles = useCustomerVehicles(customerId);
  const canManage = usePermission('manageCustomers');
  const [handleAdd] = useWriteAction(() => navigation.navigate('VehicleForm', { customerId }));

  return (
    <Card
      title={joinDetails('Vehicles', vehicles.length > 1 && formatNumber(vehicles.length))}
      icon="car-outline"
      isList
      action={canManage && { label: '+ Add', name: 'Add vehicle', onPress: handleAdd }}
    >
      <PreviewRows
        items={vehicles}
        renderRow={(vehicle) => (
          <VehicleRow vehicle={vehicle} onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })} />
        )}
        showAllLabel="Show all vehicles"
        onShowAll={() => navigation.navigate('CustomerVehicles', { customerId })}
      />
    </Card>
  );
}

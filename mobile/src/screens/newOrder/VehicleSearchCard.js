import Card from '../../components/Card';
import SearchField from '../../components/forms/SearchField';
import ListRow from '../../components/lists/ListRow';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useCustomersByNameOrPhone, useVehicleSearch } from '../../hooks/useRecordSearch';
import VehicleMatchRows from './VehicleMatchRows';

const MAX_CUSTOMER_COUNT = 2;
const LOOKUP_TEXTS = { loading: 'Looking through older orders…', failed: 'Connect to look through older orders' };

/** `onNewVehicle` gets the id of the vehicle's customer when the user picked one, and otherwise null. */
export default function VehicleSearchCard({ query, onChangeQuery, onPickVehicle, onNewVehicle }) {
  const vehicles = useVehicleSearch(query);
  const customers = useCustomersByNameOrPhone(query);
  const lookupState = useNumberLookup(query);
  const hasQuery = query.trim() !== '';
  const offeredCustomers = hasQuery && customers.length <= MAX_CUSTOMER_COUNT ? customers : [];
  const noMatchText = LOOKUP_TEXTS[lookupState] ?? `No vehicle matches “${query.trim()}”`;

  return (
    <>
      <Card title="Vehicle" icon="car-outline">
        <SearchField
          placeholder="Plate, name or phone"
          value={query}
          onChangeText={onChangeQuery}
          autoCapitalize="words"
          autoFocus
        />
      </Card>
      <Card isList>
        <VehicleMatchRows vehicles={vehicles} showsCustomer onPick={onPickVehicle} />
        {offeredCustomers.map((customer) => (
          <ListRow
            key={customer.id}
            icon="account-plus-outline"
            title={`New vehicle for ${customer.name}`}
            onPress={() => onNewVehicle(customer.id)}
          />
        ))}
        <ListRow
          icon="plus"
          title="New vehicle"
          subtitle={hasQuery && vehicles.length === 0 ? noMatchText : 'First time in the shop'}
          onPress={() => onNewVehicle(null)}
        />
      </Card>
    </>
  );
}

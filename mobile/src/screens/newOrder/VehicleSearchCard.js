import AfterFirstPaint from '../../components/AfterFirstPaint';
import Card from '../../components/Card';
import SearchField from '../../components/forms/SearchField';
import ListRow from '../../components/lists/ListRow';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useCustomersByNameOrPhone, useVehicleSearch } from '../../hooks/useRecordSearch';
import { useSearchText } from '../../hooks/useSearchText';
import VehicleMatchRows from './VehicleMatchRows';

const MAX_CUSTOMER_COUNT = 2;
const LOOKUP_TEXTS = { loading: 'Looking through older orders…', failed: 'Connect to look through older orders' };

function SearchResults({ query, onPickVehicle, onNewVehicle }) {
  const vehicles = useVehicleSearch(query);
  const customers = useCustomersByNameOrPhone(query);
  const lookupState = useNumberLookup(query);
  const hasQuery = query.trim() !== '';
  const offeredCustomers = hasQuery && customers.length <= MAX_CUSTOMER_COUNT ? customers : [];
  const noMatchText = LOOKUP_TEXTS[lookupState] ?? `No vehicle matches “${query.trim()}”`;

  return (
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
  );
}

/** Calls `onPickVehicle(vehicleId, query)`, or `onNewVehicle(customerId, query)` where `customerId` can be null. */
export default function VehicleSearchCard({ initialQuery, onPickVehicle, onNewVehicle }) {
  const [query, setQuery, getTypedQuery] = useSearchText(initialQuery);

  return (
    <>
      <Card title="Vehicle" icon="car-outline">
        <SearchField
          placeholder="Plate, name or phone"
          initialText={initialQuery}
          onChangeText={setQuery}
          autoCapitalize="words"
          autoFocus
        />
      </Card>
      <AfterFirstPaint>
        <SearchResults
          query={query}
          onPickVehicle={(vehicleId) => onPickVehicle(vehicleId, getTypedQuery())}
          onNewVehicle={(customerId) => onNewVehicle(customerId, getTypedQuery())}
        />
      </AfterFirstPaint>
    </>
  );
}

import { useState } from 'react';

import AddButton from '../../components/AddButton';
import DrawerScreen from '../../components/DrawerScreen';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/forms/SearchField';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import { usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { useCustomerSearch } from '../../hooks/useRecordSearch';
import CustomerRow from './CustomerRow';

const NO_MATCHES = { icon: 'magnify', title: 'No matches', message: 'Check the spelling, or try fewer letters.' };
const NO_CUSTOMERS = {
  icon: 'account-multiple-outline',
  title: 'No customers yet',
  message: 'A customer is saved here when their car is first checked in.',
};

export default function CustomersScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const customers = useCustomerSearch(query);
  const canManage = usePermission('manageCustomers');
  const [handleAdd] = useWriteAction(() => navigation.navigate('CustomerForm'));

  return (
    <DrawerScreen title="Customers">
      <ListToolbar>
        <SearchField
          placeholder={canManage ? 'Name, phone or plate' : 'Name or plate'}
          value={query}
          onChangeText={setQuery}
        />
      </ListToolbar>
      <GroupedList
        sections={[
          { key: 'customers', title: query ? 'Matches' : 'All customers', count: customers.length, data: customers },
        ]}
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
          />
        )}
        emptyState={
          <EmptyState
            {...(query ? NO_MATCHES : NO_CUSTOMERS)}
            action={canManage && { label: 'Add a customer', icon: 'plus', onPress: handleAdd }}
          />
        }
      />
      {canManage && <AddButton label="New customer" onPress={handleAdd} />}
    </DrawerScreen>
  );
}

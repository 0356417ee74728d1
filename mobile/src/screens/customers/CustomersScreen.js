import { useDeferredValue, useState } from 'react';

import AddButton from '../../components/AddButton';
import DrawerScreen from '../../components/DrawerScreen';
import SearchField from '../../components/forms/SearchField';
import ListToolbar from '../../components/lists/ListToolbar';
import { usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import CustomerList from './CustomerList';

export default function CustomersScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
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
      <CustomerList query={deferredQuery} />
      {canManage && <AddButton label="New customer" onPress={handleAdd} />}
    </DrawerScreen>
  );
}

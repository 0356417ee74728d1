import AddButton from '../../components/AddButton';
import DrawerScreen from '../../components/DrawerScreen';
import SearchView from '../../components/lists/SearchView';
import { usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import CustomerList from './CustomerList';

export default function CustomersScreen({ navigation }) {
  const canManage = usePermission('manageCustomers');
  const [handleAdd] = useWriteAction(() => navigation.navigate('CustomerForm'));

  return (
    <DrawerScreen title="Customers">
      <SearchView
        placeholder={canManage ? 'Name, phone or plate' : 'Name or plate'}
        renderResults={(query) => <CustomerList query={query} />}
      />
      {canManage && <AddButton label="New customer" onPress={handleAdd} />}
    </DrawerScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import GroupedList from '../../components/lists/GroupedList';
import SearchEmptyState from '../../components/lists/SearchEmptyState';
import { usePermission } from '../../hooks/useCompany';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useCustomerSearch } from '../../hooks/useRecordSearch';
import { useWriteAction } from '../../hooks/useWriteAction';
import CustomerRow from './CustomerRow';

const NO_CUSTOMERS = {
  icon: 'account-multiple-outline',
  title: 'No customers yet',
  message: 'A customer is saved here when their car is first checked in.',
};

const CustomerLinkRow = memo(function CustomerLinkRow({ customer }) {
  const navigation = useNavigation();
  return (
    <CustomerRow customer={customer} onPress={() => navigation.navigate('Customer', { customerId: customer.id })} />
  );
});

export default function CustomerList({ query }) {
  const navigation = useNavigation();
  const customers = useCustomerSearch(query);
  const lookupState = useNumberLookup(query);
  const canManage = usePermission('manageCustomers');
  const [handleAdd] = useWriteAction(() => navigation.navigate('CustomerForm'));
  const importLink = { label: 'Import from a spreadsheet', onPress: () => navigation.navigate('Import') };

  return (
    <GroupedList
      query={query}
      sections={[
        { key: 'customers', title: query ? 'Matches' : 'All customers', count: customers.length, data: customers },
      ]}
      renderRow={(customer) => <CustomerLinkRow customer={customer} />}
      emptyState={
        <SearchEmptyState
          {...(!query && NO_CUSTOMERS)}
          lookupState={lookupState}
          action={canManage && { label: 'Add a customer', icon: 'plus', onPress: handleAdd }}
          link={canManage && !query && importLink}
        />
      }
    />
  );
}

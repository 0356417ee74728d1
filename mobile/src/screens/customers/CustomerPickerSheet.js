import { createCustomerSchema } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import ListRow from '../../components/lists/ListRow';
import SearchSheet from '../../components/overlays/SearchSheet';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useCustomerSearch } from '../../hooks/useRecordSearch';
import CustomerRow from './CustomerRow';

/** Closes with the picked customer. With `offersNewCustomer`, that can be an unsaved `{ id, name, isNew }`. */
export default function CustomerPickerSheet({ title, offersNewCustomer = false, onClose }) {
  const [query, setQuery] = useState('');
  const customers = useCustomerSearch(query);
  const lookupState = useNumberLookup(query);
  const [newCustomerId] = useState(randomUUID);
  const newName = offersNewCustomer && createCustomerSchema.shape.name.safeParse(query).data;

  function renderRow(customer) {
    return customer.isNew ? (
      <ListRow
        icon="account-plus-outline"
        title={`Add “${customer.name}” as a new customer`}
        onPress={() => onClose(customer)}
      />
    ) : (
      <CustomerRow customer={customer} onPress={() => onClose(customer)} />
    );
  }
  return (
    <SearchSheet
      title={title}
      placeholder="Name, phone or plate"
      query={query}
      onChangeQuery={setQuery}
      items={newName ? [...customers, { id: newCustomerId, name: newName, isNew: true }] : customers}
      renderRow={renderRow}
      lookupState={lookupState}
      onClose={onClose}
    />
  );
}

import { createCustomerSchema, isPhoneNumber } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import ListRow from '../../components/lists/ListRow';
import SearchSheet from '../../components/overlays/SearchSheet';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useCustomerSearch } from '../../hooks/useRecordSearch';
import { useSearchText } from '../../hooks/useSearchText';
import CustomerRow from './CustomerRow';

/** Returns an unsaved customer whose `phone` or `name` is `query`, or undefined if it is neither. */
function buildNewCustomer(id, query) {
  const fieldName = isPhoneNumber(query) ? 'phone' : 'name';
  const { data, success } = createCustomerSchema.shape[fieldName].safeParse(query);
  return success ? { id, [fieldName]: data, isNew: true } : undefined;
}

/** Closes with the picked customer. With `offersNewCustomer`, that can be an unsaved one, which has `isNew`. */
export default function CustomerPickerSheet({ title, offersNewCustomer = false, onClose }) {
  const [query, setQuery, getTypedQuery] = useSearchText();
  const customers = useCustomerSearch(query);
  const lookupState = useNumberLookup(query);
  const [newCustomerId] = useState(randomUUID);
  const newCustomer = offersNewCustomer && buildNewCustomer(newCustomerId, query);

  function renderRow(customer) {
    return customer.isNew ? (
      <ListRow
        icon="account-plus-outline"
        title={customer.name ? `Add “${customer.name}” as a new customer` : 'Add a new customer with this phone'}
        onPress={() => onClose(buildNewCustomer(newCustomerId, getTypedQuery()))}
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
      items={newCustomer ? [...customers, newCustomer] : customers}
      renderRow={renderRow}
      lookupState={lookupState}
      onClose={onClose}
    />
  );
}

import { useState } from 'react';

import SearchSheet from '../../components/overlays/SearchSheet';
import { useCustomerSearch } from '../../hooks/useRecordSearch';
import CustomerRow from './CustomerRow';

/** Closes with the picked customer. */
export default function CustomerPickerSheet({ title, onClose }) {
  const [query, setQuery] = useState('');
  const customers = useCustomerSearch(query);
  return (
    <SearchSheet
      title={title}
      placeholder="Name, phone or plate"
      query={query}
      onChangeQuery={setQuery}
      items={customers}
      renderRow={(customer) => <CustomerRow customer={customer} onPress={() => onClose(customer)} />}
      onClose={onClose}
    />
  );
}

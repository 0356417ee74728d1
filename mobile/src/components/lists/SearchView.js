import { useDeferredValue, useMemo, useState } from 'react';

import SearchField from '../forms/SearchField';
import ListToolbar from './ListToolbar';

/**
 * A search field, optional `filters`, and the list that `renderResults(query, clearQuery)` returns. It holds the typed
 * text, so that a keystroke renders the field at once, the list afterwards, and no other part of the screen.
 * A screen that opens also shows its field before its list.
 */
export default function SearchView({ placeholder, autoFocus, filters, renderResults }) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim(), null);
  const results = useMemo(() => query !== null && renderResults(query, () => setText('')), [renderResults, query]);

  return (
    <>
      <ListToolbar>
        <SearchField placeholder={placeholder} value={text} onChangeText={setText} autoFocus={autoFocus} />
        {filters}
      </ListToolbar>
      {results}
    </>
  );
}

import { useState } from 'react';

import { useSearchText } from '../../hooks/useSearchText';
import AfterFirstPaint from '../AfterFirstPaint';
import SearchField from '../forms/SearchField';
import ListToolbar from './ListToolbar';

/**
 * A search field, optional `filters`, and the list that `renderResults(query, { clearQuery, getTypedText })` returns.
 * It holds the typed text, so that a keystroke renders no other part of the screen.
 */
export default function SearchView({ placeholder, autoFocus, filters, renderResults }) {
  const [text, setText, getTypedText] = useSearchText();
  // A new key remounts the field, which empties it.
  const [clearCount, setClearCount] = useState(0);

  function clearQuery() {
    setText('');
    setClearCount(clearCount + 1);
  }

  return (
    <>
      <ListToolbar>
        <SearchField key={clearCount} placeholder={placeholder} onChangeText={setText} autoFocus={autoFocus} />
        {filters}
      </ListToolbar>
      <AfterFirstPaint>{renderResults(text.trim(), { clearQuery, getTypedText })}</AfterFirstPaint>
    </>
  );
}

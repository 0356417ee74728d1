import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@hoistbook/domain';
import { useMemo, useState } from 'react';

import ListRow from '../../components/lists/ListRow';
import SearchSheet from '../../components/overlays/SearchSheet';
import SelectionMark from '../../components/SelectionMark';

function indexOptions(options, selectedId) {
  const selectedOptions = options.filter(({ id }) => id === selectedId);
  const otherOptions = options.filter(({ id }) => id !== selectedId);
  return [...selectedOptions, ...otherOptions].map((option) => ({
    ...option,
    searchText: buildSearchText([option.id, option.title, option.subtitle]),
  }));
}

/** Searches `options`, each `{ id, title, subtitle }`, with the selected one first. Closes with the picked id. */
export default function OptionPickerSheet({ title, placeholder, options, selectedId, onClose }) {
  const [query, setQuery] = useState('');
  const indexedOptions = useMemo(() => indexOptions(options, selectedId), [options, selectedId]);
  const terms = parseSearchTerms(query);

  return (
    <SearchSheet
      title={title}
      placeholder={placeholder}
      query={query}
      onChangeQuery={setQuery}
      items={indexedOptions.filter(({ searchText }) => matchesSearchTerms(searchText, terms))}
      renderRow={(option) => (
        <ListRow
          title={option.title}
          subtitle={option.subtitle}
          aria-selected={option.id === selectedId}
          trailing={<SelectionMark isSelected={option.id === selectedId} />}
          onPress={() => onClose(option.id)}
        />
      )}
      onClose={onClose}
    />
  );
}

import { useDeferredValue, useState } from 'react';

import DrawerScreen from '../../components/DrawerScreen';
import ChipGroup from '../../components/forms/ChipGroup';
import SearchField from '../../components/forms/SearchField';
import ListToolbar from '../../components/lists/ListToolbar';
import HistoryList from './HistoryList';
import { HISTORY_FILTERS } from './historySelectors';

const FILTER_OPTIONS = Object.entries(HISTORY_FILTERS).map(([value, { label }]) => ({ value, label }));

export default function HistoryScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [filterName, setFilterName] = useState('all');

  return (
    <DrawerScreen title="History">
      <ListToolbar>
        <SearchField placeholder="Plate, customer, number or work" value={query} onChangeText={setQuery} />
        <ChipGroup fillsWidth label="Show" options={FILTER_OPTIONS} value={filterName} onChange={setFilterName} />
      </ListToolbar>
      <HistoryList key={filterName} query={deferredQuery} filterName={filterName} onChangeFilter={setFilterName} />
    </DrawerScreen>
  );
}

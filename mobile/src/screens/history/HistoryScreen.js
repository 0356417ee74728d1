import { useState } from 'react';

import DrawerScreen from '../../components/DrawerScreen';
import ChipGroup from '../../components/forms/ChipGroup';
import SearchView from '../../components/lists/SearchView';
import HistoryList from './HistoryList';
import { HISTORY_FILTERS } from './historySelectors';

const FILTER_OPTIONS = Object.entries(HISTORY_FILTERS).map(([value, { label }]) => ({ value, label }));

export default function HistoryScreen() {
  const [filterName, setFilterName] = useState('all');

  return (
    <DrawerScreen title="History">
      <SearchView
        placeholder="Plate, customer, number or work"
        filters={
          <ChipGroup fillsWidth label="Show" options={FILTER_OPTIONS} value={filterName} onChange={setFilterName} />
        }
        renderResults={(query) => (
          <HistoryList key={filterName} query={query} filterName={filterName} onChangeFilter={setFilterName} />
        )}
      />
    </DrawerScreen>
  );
}

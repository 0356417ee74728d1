import DrawerScreen from '../../components/DrawerScreen';
import SearchView from '../../components/lists/SearchView';
import QuoteList from './QuoteList';

export default function QuotesScreen() {
  return (
    <DrawerScreen title="Quotes">
      <SearchView
        placeholder="Quote number, plate or customer"
        renderResults={(query, { clearQuery }) => <QuoteList query={query} onClearQuery={clearQuery} />}
      />
    </DrawerScreen>
  );
}

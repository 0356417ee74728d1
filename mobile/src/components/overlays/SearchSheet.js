import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import EmptyState from '../EmptyState';
import SearchField from '../forms/SearchField';
import ListToolbar from '../lists/ListToolbar';
import Sheet from './Sheet';

/** A searchable picker. The caller holds `query` and passes the matching `items`, which have an `id`. */
export default function SearchSheet({ title, placeholder, query, onChangeQuery, items, renderRow, onClose }) {
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <ListToolbar>
        <SearchField placeholder={placeholder} value={query} onChangeText={onChangeQuery} autoFocus />
      </ListToolbar>
      <FlatList
        data={items}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No matches" message="Check the spelling, or try fewer letters." />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});

import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import SearchField from '../forms/SearchField';
import ListToolbar from '../lists/ListToolbar';
import SearchEmptyState from '../lists/SearchEmptyState';
import { useListWindow } from '../lists/useListWindow';
import Sheet from './Sheet';

/** A searchable picker. The caller holds `query` and passes the matching `items`, which have an `id`. */
export default function SearchSheet({
  title,
  placeholder,
  query,
  onChangeQuery,
  items,
  renderRow,
  lookupState,
  onClose,
}) {
  const [key, windowProps] = useListWindow(query);
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <ListToolbar>
        <SearchField placeholder={placeholder} onChangeText={onChangeQuery} autoFocus />
      </ListToolbar>
      <FlatList
        key={key}
        data={items}
        {...windowProps}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<SearchEmptyState lookupState={lookupState} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});

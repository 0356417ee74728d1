import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatNumber } from '../../utils/numberFormat';
import Row from '../Row';
import SyncRefreshControl from '../SyncRefreshControl';
import Text from '../Text';
import { useListWindow } from './useListWindow';

const ADD_BUTTON_CLEARANCE = 92;

function renderSectionHeader({ section: { title, count } }) {
  if (!title) {
    return <View style={styles.spacer} />;
  }
  return (
    <Row accessible role="heading" aria-label={count ? `${title}: ${count}` : title} style={styles.header}>
      <Text variant="caption" weight="bold" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {count > 0 && formatNumber(count)}
      </Text>
    </Row>
  );
}

/**
 * A virtualized list that draws each section as a card, and syncs on pull. A section is `{ key, title?, count?, data }`;
 * empty ones are left out. Items have an `id`. `renderRow(item)` returns a ListRow or a RowFrame. A list of search
 * results takes their `query`, and starts at its top when that changes.
 */
export default function GroupedList({ sections, renderRow, query, header, emptyState, onRefresh, ...listProps }) {
  const insets = useSafeAreaInsets();
  const [key, windowProps] = useListWindow(query);

  function renderItem({ item, index, section }) {
    return (
      <View
        style={[styles.cell, index === 0 && styles.firstCell, index === section.data.length - 1 && styles.lastCell]}
      >
        <View style={index === 0 && styles.firstRow}>{renderRow(item)}</View>
      </View>
    );
  }

  return (
    <SectionList
      key={key}
      sections={sections.filter((section) => section.data.length > 0)}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={<SyncRefreshControl onRefresh={onRefresh} />}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE }]}
      {...windowProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  spacer: { height: SPACING.md },
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: 2 },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
  cell: {
    backgroundColor: COLORS.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: COLORS.border,
    overflow: 'hidden',
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  // Hides the row's own top border.
  firstRow: { marginTop: -1 },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import GroupedList from '../../components/lists/GroupedList';
import Notice from '../../components/Notice';
import { COLORS, SPACING } from '../../constants/theme';
import { useReportList } from './useReportList';

/** A GroupedList of the items of `useReportList(listName, period, filter)`, which `buildSections(items)` groups. */
export default function ReportList({ listName, period, filter, buildSections, emptyState, ...listProps }) {
  const { items, loadState, loadNextPage } = useReportList(listName, period, filter);
  return (
    <GroupedList
      {...listProps}
      sections={buildSections(items)}
      emptyState={loadState === 'complete' ? emptyState : null}
      onEndReached={loadState === 'partial' ? loadNextPage : undefined}
      ListFooterComponent={
        <View style={styles.footer}>
          {loadState === 'loading' && <ActivityIndicator aria-label="Loading the list" color={COLORS.primary} />}
          {loadState === 'offline' && <Notice icon="cloud-off-outline">Connect to load this list.</Notice>}
          {loadState === 'failed' && (
            <Notice action={{ label: 'Retry', onPress: loadNextPage }}>Couldn’t load this list.</Notice>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg },
});

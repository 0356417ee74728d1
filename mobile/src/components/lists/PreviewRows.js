import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../Button';
import { RowFrame } from './ListRow';

const PREVIEW_ROW_COUNT = 5;

/** The first rows of a list card. A last row opens the whole list when there are more `items`, or `hasMore` is set. */
export default function PreviewRows({ items, renderRow, hasMore = false, showAllLabel, onShowAll }) {
  return (
    <>
      {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {(hasMore || items.length > PREVIEW_ROW_COUNT) && (
        <RowFrame style={styles.lastRow}>
          <Button variant="link" onPress={onShowAll}>
            {showAllLabel}
          </Button>
        </RowFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingVertical: 0 },
});

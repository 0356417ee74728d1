import { IMPORT_FIELD_LABELS } from '@hoistbook/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/forms/Chip';
import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import ColumnPickerSheet from './ColumnPickerSheet';
import { formatHeaders } from './importDisplay';

const COLLAPSED_ROW_COUNT = 4;
const MAIN_FIELD_NAMES = ['name', 'phone', 'plate', 'vehicle', 'model', 'email', 'address'];

function ChoiceRow({ title, subtitle, choice, onPress }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={styles.choice}>
          <Chip label={choice} aria-label={`${title}: ${choice}`} trailingIcon="menu-down" onPress={onPress} />
        </View>
      }
    />
  );
}

export default function ColumnsCard({ summary, isBusy, onChangeColumns, onChangeSheet }) {
  const { columns, mapping, examples, sheetName, sheetNames } = summary;
  const openOverlay = useOverlay();
  const [isExpanded, setIsExpanded] = useState(false);
  const fieldNames = isExpanded
    ? Object.keys(IMPORT_FIELD_LABELS)
    : MAIN_FIELD_NAMES.filter((name) => name === 'name' || mapping[name].length > 0).slice(0, COLLAPSED_ROW_COUNT);
  const usedIndexes = Object.values(mapping).flat();
  const unusedColumns = columns.filter(({ index, example }) => example && !usedIndexes.includes(index));
  const getHeader = (index) => columns.find((column) => column.index === index).header;

  async function handleFieldPress(fieldName) {
    const props = { title: IMPORT_FIELD_LABELS[fieldName], columns, initialIndexes: mapping[fieldName] };
    const indexes = await openOverlay(ColumnPickerSheet, props);
    if (indexes) {
      onChangeColumns(fieldName, indexes);
    }
  }

  function handleSheetPress() {
    const actions = sheetNames.map((name) => ({ icon: 'table', label: name, onPress: () => onChangeSheet(name) }));
    openOverlay(ActionSheet, { title: 'Sheet', actions });
  }

  return (
    <Card
      title="Columns"
      icon="table"
      isList
      action={{ label: isExpanded ? 'Show fewer' : 'Show all', onPress: () => setIsExpanded(!isExpanded) }}
      style={isBusy && styles.busy}
    >
      {sheetNames.length > 1 && (
        <ChoiceRow title="Sheet" subtitle="One at a time" choice={sheetName} onPress={handleSheetPress} />
      )}
      {fieldNames.map((fieldName) => (
        <ChoiceRow
          key={fieldName}
          title={IMPORT_FIELD_LABELS[fieldName]}
          subtitle={examples[fieldName]}
          choice={formatHeaders(mapping[fieldName].map(getHeader)) || 'None'}
          onPress={() => handleFieldPress(fieldName)}
        />
      ))}
      {unusedColumns.length > 0 && (
        <MessageRow>Not imported: {unusedColumns.map(({ header }) => header).join(', ')}</MessageRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target overlaps the row's padding.
  choice: { maxWidth: '60%', marginVertical: -4 },
  busy: { opacity: 0.6, pointerEvents: 'none' },
});

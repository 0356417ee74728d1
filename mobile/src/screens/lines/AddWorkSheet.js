import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { addSavedJob } from '../../actions/jobActions';
import { addLines } from '../../actions/lineActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import SearchField from '../../components/forms/SearchField';
import Icon from '../../components/Icon';
import GroupedList from '../../components/lists/GroupedList';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useSearchText } from '../../hooks/useSearchText';
import { selectMatchingJobTemplates } from '../../store/jobTemplateSelectors';
import { selectVehicle } from '../../store/recordSelectors';
import DeclinedWorkNotices from '../quotes/DeclinedWorkNotices';
import JobTemplateRow from '../savedJobs/JobTemplateRow';
import { buildBlankLine } from './lineForm';
import LineSheet from './LineSheet';
import { selectMatchingSuggestions } from './lineSuggestionSelectors';
import SuggestionRow from './SuggestionRow';
import { useSheetOrder } from './useSheetOrder';

const MAX_SUGGESTION_COUNT = 10;
const MAX_MATCHING_JOB_COUNT = 2;

/** Returns the field of a new line that the user fills in after its description. */
function getNextFieldName({ kind, unitPrice }) {
  return kind === 'labor' && unitPrice !== '' ? 'qty' : 'unitPrice';
}

/** Adds a saved job to the order in one tap. Typing also searches past lines, or describes a new one. */
export default function AddWorkSheet({ orderId, onClose }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const { order, pricing } = useSheetOrder(orderId);
  const vehicle = useSelector((state) => selectVehicle(state, order.vehicleId));
  const [query, setQuery, getTypedQuery] = useSearchText();
  const templates = useSelector((state) => selectMatchingJobTemplates(state, query));
  const suggestions = useSelector((state) => selectMatchingSuggestions(state, query)).slice(0, MAX_SUGGESTION_COUNT);
  const description = query.trim();
  // In a search, past lines must show above the keyboard too.
  const leadingJobCount = description && suggestions.length > 0 ? MAX_MATCHING_JOB_COUNT : templates.length;

  const [addWork] = useAction(async (action) => {
    await dispatch(action);
    onClose();
  });

  function openLineForm(props) {
    onClose();
    openOverlay(LineSheet, { orderId, ...props });
  }

  function startLine(kind) {
    const newLine = buildBlankLine(pricing, { kind, description: getTypedQuery().trim() });
    openLineForm({ newLine, focusedName: newLine.description && getNextFieldName(newLine) });
  }

  function renderRow(item) {
    return templates.includes(item) ? (
      <JobTemplateRow
        template={item}
        pricing={pricing}
        accessibilityHint="Adds this job to the order"
        trailing={<Icon name="plus-circle-outline" size={24} color="primary" />}
        onPress={() => addWork(addSavedJob(pricing, order, item))}
      />
    ) : (
      <SuggestionRow suggestion={item} pricing={pricing} onPick={(newLine) => openLineForm({ newLine })} />
    );
  }

  return (
    <Sheet
      title="Add work"
      layout="plain"
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" icon="plus" onPress={() => startLine('part')}>
            New part
          </Button>
          <Button variant="secondary" icon="plus" onPress={() => startLine('labor')}>
            New labor
          </Button>
        </Columns>
      }
    >
      <View style={styles.padded}>
        <SearchField
          placeholder="Job, part or labor"
          onChangeText={setQuery}
          autoFocus
          autoCapitalize="sentences"
          returnKeyType={description ? 'next' : 'done'}
          onSubmitEditing={() => getTypedQuery().trim() && startLine('part')}
        />
      </View>
      <GroupedList
        query={query}
        header={
          vehicle &&
          !description && (
            <View style={styles.notices}>
              <DeclinedWorkNotices vehicle={vehicle} onAdd={(lines) => addWork(addLines(orderId, lines))} />
            </View>
          )
        }
        sections={[
          { key: 'jobs', title: 'Saved jobs', count: templates.length, data: templates.slice(0, leadingJobCount) },
          { key: 'lines', title: 'Past lines', data: suggestions },
          { key: 'otherJobs', title: 'More saved jobs', data: templates.slice(leadingJobCount) },
        ]}
        keyExtractor={(item) => item.id ?? item.lineId}
        renderRow={renderRow}
        emptyState={
          <Text color="secondaryText" style={styles.message}>
            {description
              ? `Nothing matches. Add “${description}” as a new part or labor.`
              : 'Type a part or labor to start. Later, “Save as job” keeps an order’s lines here, ready for next time.'}
          </Text>
        }
        refreshControl={undefined}
        style={styles.list}
        contentContainerStyle={[styles.padded, styles.listContent]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg },
  // Four and a half rows, which shows that the list scrolls.
  list: { flexGrow: 0, maxHeight: 316 },
  listContent: { paddingBottom: SPACING.sm },
  message: { paddingVertical: SPACING.xl, textAlign: 'center' },
  notices: { gap: SPACING.sm, paddingTop: SPACING.sm },
});

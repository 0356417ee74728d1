import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import Button from '../../components/Button';
import Row from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { listEntryWithDependents } from '../../store/entryLinks';
import { OPERATIONS } from '../../store/operations';
import { selectEntryRecord } from '../../sync/entrySubject';
import { selectNextEntry } from '../../sync/flushOutbox';
import { discardEntries, retryEntry } from '../../sync/resolveEntries';
import { formatCount } from '../../utils/numberFormat';
import EntryEditSheet from './EntryEditSheet';
import { listTypedFieldNames } from './entryFields';
import { selectEntryFix } from './entryFixes';
import { getEntryTitle } from './entryTypes';
import { selectIsBlockedByParent } from './rejectionMessages';

const ROUTES_BY_TABLE = {
  customers: { name: 'Customer', idParameter: 'customerId' },
  vehicles: { name: 'Vehicle', idParameter: 'vehicleId' },
  orders: { name: 'Order', idParameter: 'orderId' },
};

/** The first waiting entry may have been sent, with only its response lost. */
function buildDiscardPrompt({ dependentCount, mayBeSent }) {
  const sentences = [
    dependentCount > 0 &&
      `This also discards ${formatCount(dependentCount, 'later change')} that can’t sync without it.`,
    mayBeSent && 'It may have reached your shop already. Check after the next sync before you enter it again.',
    'This can’t be undone.',
  ];
  return {
    title: 'Discard this change?',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
  };
}

export default function EntryActions({ entry, isCompanyOpen }) {
  const navigation = useNavigation();
  const store = useStore();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const isRejected = Boolean(entry.rejection);
  const fix = useSelector((state) => (isRejected && isCompanyOpen ? selectEntryFix(state, entry) : undefined));
  const canRetry = useSelector(
    (state) => isRejected && entry.rejection.code !== 'conflict' && !selectIsBlockedByParent(state, entry),
  );
  const recordId = useSelector((state) => selectEntryRecord(state, entry)?.id);
  const route = recordId && ROUTES_BY_TABLE[OPERATIONS[entry.type].tableName];
  const canRevise = isRejected && isCompanyOpen && listTypedFieldNames(entry).length > 0;

  const handleOpen = () => navigation.navigate(route.name, { [route.idParameter]: recordId });
  const [handleFix] = useAction(() => fix.applyFix({ entry, state: store.getState(), dispatch, openOverlay }));
  const [handleRetry] = useAction(() => dispatch(retryEntry(entry)));
  const [handleDiscard] = useAction(async () => {
    const entries = listEntryWithDependents(store.getState().outbox, entry);
    const mayBeSent = selectNextEntry(store.getState())?.id === entry.id;
    if (await askConfirmation(buildDiscardPrompt({ dependentCount: entries.length - 1, mayBeSent }))) {
      await dispatch(discardEntries(entries));
    }
  });

  // The server may already have a waiting entry, so it is edited on its record's screen, by a further write.
  const links = [
    route && { label: isRejected ? 'View' : 'Edit', onPress: handleOpen },
    canRevise && { label: 'Edit', onPress: () => openOverlay(EntryEditSheet, { entry }) },
    canRetry && { label: 'Retry', onPress: handleRetry },
    { label: 'Discard', onPress: handleDiscard },
  ];

  return (
    <>
      {fix && <Button onPress={handleFix}>{fix.label}</Button>}
      <Row style={styles.links}>
        {links.filter(Boolean).map(({ label, onPress }) => (
          <Button key={label} variant="link" aria-label={`${label}: ${getEntryTitle(entry)}`} onPress={onPress}>
            {label}
          </Button>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'flex-end', marginVertical: -SPACING.sm },
});

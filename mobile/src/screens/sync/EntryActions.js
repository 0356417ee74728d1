import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';

import Button from '../../components/Button';
import Row from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { listEntryWithDependents } from '../../store/entryLinks';
import { OPERATIONS } from '../../store/operations';
import { selectEntryRecord } from '../../sync/entrySubject';
import { discardEntries, retryEntry } from '../../sync/resolveEntries';
import { buildDiscardPrompt } from './discardPrompt';
import EntryEditSheet from './EntryEditSheet';
import { keepRecord, selectCanResend, selectEntryFixes } from './entryFixes';
import { getEntryTitle } from './entryTypes';
import { listTypedFieldNames } from './entryValues';
import { selectIsBlockedByParent } from './rejectionMessages';

const ROUTES_BY_TABLE = {
  customers: { name: 'Customer', idParameter: 'customerId' },
  vehicles: { name: 'Vehicle', idParameter: 'vehicleId' },
  orders: { name: 'Order', idParameter: 'orderId' },
};

export default function EntryActions({ entries, isCompanyOpen }) {
  const [entry] = entries;
  const navigation = useNavigation();
  const store = useStore();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const isRejected = Boolean(entry.rejection);
  const fixes = useSelector(
    (state) => (isRejected && isCompanyOpen ? selectEntryFixes(state, entry) : []),
    shallowEqual,
  );
  const canResend = useSelector((state) => isRejected && selectCanResend(state, entry));
  const canRetry = useSelector(
    (state) => canResend && entry.rejection.code !== 'conflict' && !selectIsBlockedByParent(state, entry),
  );
  const recordId = useSelector((state) => selectEntryRecord(state, entry)?.id);
  const route = recordId && ROUTES_BY_TABLE[OPERATIONS[entry.type].tableName];
  const canRevise = canResend && entries.length === 1 && isCompanyOpen && listTypedFieldNames(entry).length > 0;

  const handleOpen = () => navigation.navigate(route.name, { [route.idParameter]: recordId });
  const [handleFix] = useAction(async (fix) => {
    for (const fixedEntry of entries) {
      await fix.applyFix({ entry: fixedEntry, state: store.getState(), dispatch, openOverlay });
    }
  });
  const [handleRetry] = useAction(() => dispatch(retryEntry(entry)));
  const [handleDiscard] = useAction(async () => {
    const linkedEntries = listEntryWithDependents(store.getState().outbox, entry);
    if (await askConfirmation(buildDiscardPrompt(store.getState(), linkedEntries))) {
      await dispatch(discardEntries([...linkedEntries, ...entries.slice(1)]));
    }
  });

  // The server may already have a waiting entry, so it is edited on its record's screen, by a further write.
  const links = [
    route && { label: isRejected ? 'View' : 'Edit', onPress: handleOpen },
    canRevise && { label: 'Edit', onPress: () => openOverlay(EntryEditSheet, { entry }) },
    canRetry && { label: 'Retry', onPress: handleRetry },
    !fixes.includes(keepRecord) && { label: 'Discard', onPress: handleDiscard },
  ];

  return (
    <>
      {fixes.map((fix, index) => (
        <Button key={fix.label} variant={index === 0 ? 'primary' : 'secondary'} onPress={() => handleFix(fix)}>
          {fix.label}
        </Button>
      ))}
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

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import { RowFrame } from '../../components/lists/ListRow';
import Notice from '../../components/Notice';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { selectCompanyId } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import EntryActions from './EntryActions';
import { selectEntryValues } from './entryFields';
import { ENTRY_TYPES, getEntryTitle } from './entryTypes';
import { selectIsBlockedByParent, selectRejectionMessage } from './rejectionMessages';

function areValuesEqual(left, right) {
  return left.length === right.length && left.every((value, index) => shallowEqual(value, right[index]));
}

function selectCompanyName({ session }, companyId) {
  const membership = session.memberships.find((candidate) => candidate.companyId === companyId);
  return membership?.companyName ?? 'A shop that you left';
}

function EntryValues({ entry }) {
  const values = useSelector((state) => selectEntryValues(state, entry), areValuesEqual);
  if (values.length === 0) {
    return null;
  }
  return (
    <View style={styles.values}>
      {values.map(({ label, text, winningText }) => (
        <Row key={label} style={styles.value}>
          <Text variant="small" color="secondaryText" style={styles.label}>
            {label}
          </Text>
          <Fill>
            <Text variant="small" weight="medium" selectable>
              {text}
            </Text>
            {Boolean(winningText) && (
              <Text variant="small" color="secondaryText">
                Saved now: {winningText}
              </Text>
            )}
          </Fill>
        </Row>
      ))}
    </View>
  );
}

function RejectionNotice({ entry }) {
  const message = useSelector((state) => selectRejectionMessage(state, entry));
  const isBlocked = useSelector((state) => selectIsBlockedByParent(state, entry));
  return (
    <Notice tone={isBlocked ? 'neutral' : 'warning'} icon={isBlocked ? 'arrow-up' : 'alert-circle-outline'}>
      {message}
    </Notice>
  );
}

/** An entry's values are shown only in its own company, whose currency, units and names they need. */
function EntryRow({ entry }) {
  const isCompanyOpen = useSelector(selectCompanyId) === entry.companyId;
  const companyName = useSelector((state) => selectCompanyName(state, entry.companyId));

  return (
    <RowFrame style={styles.frame}>
      <Row style={styles.header}>
        <Avatar icon={ENTRY_TYPES[entry.type].icon} size={40} />
        <Fill>
          <Text weight="medium">{getEntryTitle(entry)}</Text>
          <Text variant="small" color="secondaryText" numberOfLines={3}>
            {joinDetails(
              !isCompanyOpen && companyName,
              entry.subject,
              capitalizeText(formatDayAndTime(entry.updatedAt)),
            )}
          </Text>
        </Fill>
      </Row>
      {entry.rejection && <RejectionNotice entry={entry} />}
      {isCompanyOpen && <EntryValues entry={entry} />}
      <EntryActions entry={entry} isCompanyOpen={isCompanyOpen} />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, paddingTop: SPACING.md },
  header: { gap: SPACING.md },
  values: { gap: SPACING.xs },
  value: { alignItems: 'flex-start' },
  label: { width: '36%' },
});

export default memo(EntryRow);

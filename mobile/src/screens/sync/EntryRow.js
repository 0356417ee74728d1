import { areValuesEqual } from '@hoistbook/domain';
import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import Notice from '../../components/Notice';
import { selectCompanyId } from '../../store/sessionSelectors';
import { selectRecordName } from '../../sync/entrySubject';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import EntryActions from './EntryActions';
import EntryFrame from './EntryFrame';
import { ENTRY_TYPES, getEntryTitle } from './entryTypes';
import { selectEntryValues } from './entryValues';
import { selectIsBlockedByParent, selectRejectionMessage } from './rejectionMessages';
import ValueList from './ValueList';

function RejectionNotice({ entry }) {
  const message = useSelector((state) => selectRejectionMessage(state, entry));
  const isBlocked = useSelector((state) => selectIsBlockedByParent(state, entry));
  return (
    <Notice tone={isBlocked ? 'neutral' : 'warning'} icon={isBlocked ? 'arrow-up' : 'alert-circle-outline'}>
      {message}
    </Notice>
  );
}

/** A row of several lines is named after their order. */
function selectSubject(state, [entry, ...otherEntries]) {
  if (otherEntries.length > 0) {
    return selectRecordName(state, { ...entry, payload: { orderId: entry.payload.orderId } });
  }
  return entry.subject ?? selectRecordName(state, entry);
}

/** `entries` is one entry, or the same edit of several lines. */
function EntryRow({ entries }) {
  const [entry] = entries;
  const isCompanyOpen = useSelector(selectCompanyId) === entry.companyId;
  const subject = useSelector((state) => selectSubject(state, entries));
  const values = useSelector((state) => selectEntryValues(state, entry), areValuesEqual);

  return (
    <EntryFrame
      icon={ENTRY_TYPES[entry.type].icon}
      title={entries.length > 1 ? `${formatCount(entries.length, 'line')} edited` : getEntryTitle(entry)}
      details={joinDetails(subject, capitalizeText(formatDayAndTime(entry.updatedAt)))}
    >
      {entry.rejection && <RejectionNotice entry={entry} />}
      <ValueList values={values} />
      <EntryActions entries={entries} isCompanyOpen={isCompanyOpen} />
    </EntryFrame>
  );
}

export default memo(EntryRow, (props, nextProps) => shallowEqual(props.entries, nextProps.entries));

import { areValuesEqual } from '@hoistbook/domain';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import Notice from '../../components/Notice';
import { selectCompanyId } from '../../store/sessionSelectors';
import { selectRecordName } from '../../sync/entrySubject';
import { formatDayAndTime } from '../../utils/dateFormat';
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

function EntryRow({ entry }) {
  const isCompanyOpen = useSelector(selectCompanyId) === entry.companyId;
  const subject = useSelector((state) => entry.subject ?? selectRecordName(state, entry));
  const values = useSelector((state) => selectEntryValues(state, entry), areValuesEqual);

  return (
    <EntryFrame
      icon={ENTRY_TYPES[entry.type].icon}
      title={getEntryTitle(entry)}
      details={joinDetails(subject, capitalizeText(formatDayAndTime(entry.updatedAt)))}
    >
      {entry.rejection && <RejectionNotice entry={entry} />}
      <ValueList values={values} />
      <EntryActions entry={entry} isCompanyOpen={isCompanyOpen} />
    </EntryFrame>
  );
}

export default memo(EntryRow);

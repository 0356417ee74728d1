import { useDispatch, useSelector } from 'react-redux';

import { switchCompany } from '../../actions/accountActions';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/lists/ListRow';
import SelectionMark from '../../components/SelectionMark';
import { ROLE_LABELS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { selectMemberships } from '../../store/accountSelectors';
import { selectUnsyncedEntries } from '../../store/outboxSelectors';
import { selectCompanyId } from '../../store/sessionSelectors';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

/** The company switcher, as rows of a list card. It renders nothing for a user with one membership. */
export default function CompanyRows() {
  const dispatch = useDispatch();
  const memberships = useSelector(selectMemberships);
  const openCompanyId = useSelector(selectCompanyId);
  const entries = useSelector(selectUnsyncedEntries);
  const [handleSwitch] = useAction((companyId) => dispatch(switchCompany(companyId)));

  if (memberships.length < 2) {
    return null;
  }
  return memberships.map(({ companyId, companyName, role }) => {
    const unsyncedCount = entries.filter((entry) => entry.companyId === companyId).length;
    return (
      <ListRow
        key={companyId}
        role="radio"
        aria-checked={companyId === openCompanyId}
        leading={<Avatar name={companyName} size={40} />}
        title={companyName}
        subtitle={joinDetails(
          ROLE_LABELS[role],
          unsyncedCount > 0 && `${formatCount(unsyncedCount, 'change')} to sync`,
        )}
        trailing={<SelectionMark isSelected={companyId === openCompanyId} />}
        onPress={() => handleSwitch(companyId)}
      />
    );
  });
}

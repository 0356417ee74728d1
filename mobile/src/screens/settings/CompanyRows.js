import { useDispatch, useSelector } from 'react-redux';

import { switchCompany } from '../../actions/accountActions';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/lists/ListRow';
import SelectionMark from '../../components/SelectionMark';
import { ROLE_LABELS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { selectCompanyUnsyncedCount, selectMemberships } from '../../store/accountSelectors';
import { selectCompanyId } from '../../store/sessionSelectors';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

function CompanyRow({ membership: { companyId, companyName, role }, onPress }) {
  const isOpen = useSelector(selectCompanyId) === companyId;
  const unsyncedCount = useSelector((state) => selectCompanyUnsyncedCount(state, companyId));
  return (
    <ListRow
      role="radio"
      aria-checked={isOpen}
      leading={<Avatar name={companyName} size={40} />}
      title={companyName}
      subtitle={joinDetails(ROLE_LABELS[role], unsyncedCount > 0 && `${formatCount(unsyncedCount, 'change')} to sync`)}
      trailing={<SelectionMark isSelected={isOpen} />}
      onPress={onPress}
    />
  );
}

/** The company switcher, as rows of a list card. It renders nothing for a user with one membership. */
export default function CompanyRows() {
  const dispatch = useDispatch();
  const memberships = useSelector(selectMemberships);
  const [handleSwitch] = useAction((companyId) => dispatch(switchCompany(companyId)));

  if (memberships.length < 2) {
    return null;
  }
  return memberships.map((membership) => (
    <CompanyRow key={membership.id} membership={membership} onPress={() => handleSwitch(membership.companyId)} />
  ));
}

import { useDispatch, useSelector } from 'react-redux';

import { leaveCompany } from '../../actions/accountActions';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { selectCompanyUnsyncedCount } from '../../store/accountSelectors';
import { formatCount } from '../../utils/numberFormat';
import { showToast } from '../../utils/toast';

function describeConsequences(unsyncedCount) {
  const message = 'Your open orders become unassigned, and your notes stay. You’ll need a new invite to come back.';
  return unsyncedCount > 0
    ? `${message} Leaving now deletes ${formatCount(unsyncedCount, 'change')} that didn’t sync yet.`
    : message;
}

/** Returns `[handleLeave, isLeaving]`. The handler confirms, and then ends the user's membership in the open company. */
export function useLeaveTeam() {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const company = useCompany();
  const unsyncedCount = useSelector((state) => selectCompanyUnsyncedCount(state, company.id));

  return useAction(async () => {
    const message = describeConsequences(unsyncedCount);
    if (await askConfirmation({ title: `Leave ${company.name}?`, message, confirmLabel: 'Leave shop' })) {
      await dispatch(leaveCompany(company.id));
      showToast(`You left ${company.name}.`);
    }
  });
}

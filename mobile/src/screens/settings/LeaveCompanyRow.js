import ListRow from '../../components/lists/ListRow';
import { useCompany } from '../../hooks/useCompany';
import { useLeaveTeam } from '../team/useLeaveTeam';

export default function LeaveCompanyRow() {
  const company = useCompany();
  const [handleLeave] = useLeaveTeam();
  return (
    <ListRow icon="account-arrow-right-outline" title="Leave this shop" subtitle={company.name} onPress={handleLeave} />
  );
}

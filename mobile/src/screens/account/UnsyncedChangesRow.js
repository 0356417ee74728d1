import ListRow from '../../components/lists/ListRow';
import { formatCount } from '../../utils/numberFormat';

export default function UnsyncedChangesRow({ unsyncedCount }) {
  return (
    unsyncedCount > 0 && (
      <ListRow icon="cloud-off-outline" title={`${formatCount(unsyncedCount, 'change')} that didn’t sync yet`} />
    )
  );
}

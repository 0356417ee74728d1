import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { selectIsOffline } from '../../store/sessionSelectors';
import ImportNotice from './ImportNotice';
import RecentImportsCard from './RecentImportsCard';

export default function ImportStart({ flow, headerProps }) {
  const isOffline = useSelector(selectIsOffline);
  const footer = (
    <Button icon="file-search-outline" isLoading={flow.isBusy} onPress={flow.chooseFile}>
      Choose a file
    </Button>
  );
  return (
    <Screen {...headerProps} footer={footer}>
      <ScrollContent>
        {isOffline ? <Notice icon="cloud-off-outline">Connect to import a file.</Notice> : <ImportNotice flow={flow} />}
        <EmptyState
          icon="file-table-outline"
          title="Bring your list with you"
          message="Choose a CSV or Excel (.xlsx) file of customers, vehicles or both. You’ll see a preview first, and nothing already here is changed. With two files, start with the customers."
        />
        {!isOffline && <RecentImportsCard />}
      </ScrollContent>
    </Screen>
  );
}

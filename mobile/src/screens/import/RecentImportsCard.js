import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { fetchRecentImports } from '../../actions/importActions';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { showErrorToast } from '../../utils/toast';
import { formatRecordCounts } from './importDisplay';
import { useUndoImport } from './useUndoImport';

function ImportRow({ recentImport, onUndone }) {
  const { id, customerCount, vehicleCount, createdAt, createdByName } = recentImport;
  const [handleUndo, isUndoing] = useUndoImport(onUndone);
  return (
    <ListRow
      title={formatRecordCounts(customerCount, vehicleCount) || 'No records left'}
      subtitle={joinDetails(capitalizeText(formatDayAndTime(createdAt)), createdByName)}
      trailing={
        <Button variant="link" isLoading={isUndoing} onPress={() => handleUndo(id)}>
          Undo import
        </Button>
      }
    />
  );
}

export default function RecentImportsCard() {
  const dispatch = useDispatch();
  const [imports, setImports] = useState([]);
  const removeImport = (importId) => setImports((current) => current.filter(({ id }) => id !== importId));

  useEffect(() => {
    dispatch(fetchRecentImports()).then(setImports, showErrorToast);
  }, [dispatch]);

  if (imports.length === 0) {
    return null;
  }
  return (
    <Card title="Earlier imports" icon="history" isList>
      {imports.map((recentImport) => (
        <ImportRow key={recentImport.id} recentImport={recentImport} onUndone={() => removeImport(recentImport.id)} />
      ))}
    </Card>
  );
}

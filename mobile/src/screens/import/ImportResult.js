import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { formatRecordCounts } from './importDisplay';
import ImportNotice from './ImportNotice';
import { useUndoImport } from './useUndoImport';

export default function ImportResult({ flow, headerProps }) {
  const navigation = useNavigation();
  const { id, customerCount, vehicleCount, sheetName, sheetNames } = flow.summary;
  const otherSheetNames = sheetNames.filter((name) => name !== sheetName);
  const [handleUndo, isUndoing] = useUndoImport(flow.resetFlow);
  const footer = (
    <Columns>
      {id !== null && (
        <Button variant="secondary" isLoading={isUndoing} onPress={() => handleUndo(id)}>
          Undo import
        </Button>
      )}
      <Button onPress={() => navigation.navigate('Drawer', { screen: 'Customers' }, { pop: true })}>
        See customers
      </Button>
    </Columns>
  );
  return (
    <Screen {...headerProps} footer={footer}>
      <ScrollContent>
        <ImportNotice flow={flow} />
        <EmptyState
          icon="check"
          title="Import complete"
          message={id ? `Added ${formatRecordCounts(customerCount, vehicleCount)}.` : 'Everything was already here.'}
        />
        {otherSheetNames.length > 0 && (
          <Card title="Import another sheet" icon="table" isList>
            {otherSheetNames.map((name) => (
              <ListRow key={name} title={name} onPress={() => flow.changeSheet(name)} />
            ))}
          </Card>
        )}
        <Button variant="link" isLoading={flow.isBusy} onPress={flow.chooseFile}>
          Import another file
        </Button>
      </ScrollContent>
    </Screen>
  );
}

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StatTile from '../../components/StatTile';
import { formatNumber } from '../../utils/numberFormat';
import ColumnsCard from './ColumnsCard';
import FirstRowsCard from './FirstRowsCard';
import ImportNotice from './ImportNotice';

export default function ImportPreview({ flow, headerProps }) {
  const { summary } = flow;
  const hasNewRecords = summary.customerCount + summary.vehicleCount > 0;
  const footer = (
    <Button icon="tray-arrow-down" disabled={!hasNewRecords} isLoading={flow.isBusy} onPress={flow.startImport}>
      {hasNewRecords || summary.needsNameColumn ? 'Import' : 'Nothing new to import'}
    </Button>
  );
  return (
    <Screen {...headerProps} footer={footer}>
      <ScrollContent>
        <Columns minWidth={64}>
          <StatTile isSelected label="Customers" value={formatNumber(summary.customerCount)} />
          <StatTile label="Vehicles" value={formatNumber(summary.vehicleCount)} />
          <StatTile
            label="Already here"
            value={formatNumber(summary.existingCustomerCount + summary.existingVehicleCount)}
          />
        </Columns>
        <ImportNotice flow={flow} />
        <ColumnsCard
          summary={summary}
          isBusy={flow.isBusy}
          onChangeColumns={flow.changeColumns}
          onChangeSheet={flow.changeSheet}
        />
        {summary.firstRows.length > 0 && <FirstRowsCard rows={summary.firstRows} />}
        <Button variant="link" onPress={flow.chooseFile}>
          Choose another file
        </Button>
      </ScrollContent>
    </Screen>
  );
}

import { useState } from 'react';

import DrawerScreen from '../../components/DrawerScreen';
import IconButton from '../../components/IconButton';
import ScrollContent from '../../components/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { useCompanyToday } from '../../hooks/useCompany';
import { useShareDocument } from '../../hooks/useShareDocument';
import BalancesCard from './BalancesCard';
import BilledChartCard from './BilledChartCard';
import CollectedCard from './CollectedCard';
import MoneyTiles from './MoneyTiles';
import PartsAndLaborCard from './PartsAndLaborCard';
import { getPeriod, PERIOD_LABELS } from './periods';
import PeriodSelector from './PeriodSelector';
import SalesCard from './SalesCard';
import ShopSection from './ShopSection';
import SummaryStatus from './SummaryStatus';
import UnreceiptedCard from './UnreceiptedCard';
import { useBalancesByAge } from './useBalancesByAge';
import { useReportSummary } from './useReportSummary';
import WorkTiles from './WorkTiles';

export default function ReportsScreen({ navigation }) {
  const [selection, setSelection] = useState({ unit: 'month', offset: 0 });
  const period = getPeriod(selection, useCompanyToday());
  const report = useReportSummary(period);
  const { summary } = report;
  const balances = useBalancesByAge();
  const { shareDocument } = useShareDocument();
  const [handleShare] = useAction(() =>
    shareDocument({ kind: 'report', title: period.title, summary: { ...summary, balances } }),
  );
  const handleExport = () => navigation.navigate('Export', { selection });

  return (
    <DrawerScreen
      title="Reports"
      actions={
        <>
          {summary && <IconButton icon="share-variant-outline" label="Share PDF" onPress={handleShare} />}
          <IconButton icon="file-export-outline" label="Export" onPress={handleExport} />
        </>
      }
    >
      <ScrollContent canRefresh onRefresh={report.refresh}>
        <PeriodSelector unitLabels={PERIOD_LABELS} selection={selection} title={period.title} onChange={setSelection} />
        <SummaryStatus report={report} />
        {summary && (
          <>
            <MoneyTiles summary={summary} />
            <SalesCard summary={summary} />
            <CollectedCard summary={summary} period={period} />
            <UnreceiptedCard summary={summary} period={period} />
            <BilledChartCard key={summary.startDate + summary.endDate} summary={summary} />
            <PartsAndLaborCard summary={summary} />
            <WorkTiles summary={summary} />
          </>
        )}
        <BalancesCard balances={balances} />
        <ShopSection />
      </ScrollContent>
    </DrawerScreen>
  );
}

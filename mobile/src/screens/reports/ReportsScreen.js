import { useState } from 'react';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import DrawerScreen from '../../components/DrawerScreen';
import IconButton from '../../components/IconButton';
import ScrollContent from '../../components/ScrollContent';
import { useCompanyToday } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectOpenOrders } from '../../store/recordSelectors';
import BoardRow from '../board/BoardRow';
import PeriodFigures from './PeriodFigures';
import { getPeriod } from './periods';
import PeriodSelector from './PeriodSelector';
import ShopNowCard from './ShopNowCard';
import SummaryStatus from './SummaryStatus';
import TechnicianCard from './TechnicianCard';
import UnpaidCard from './UnpaidCard';
import { useReportSummary } from './useReportSummary';

const LONGEST_STAY_COUNT = 3;

export default function ReportsScreen({ navigation }) {
  const now = useNow();
  const openOrders = useSelector(selectOpenOrders);
  const [selection, setSelection] = useState({ unit: 'month', offset: 0 });
  const period = getPeriod(selection, useCompanyToday());
  const report = useReportSummary(period);
  const handleSeeAll = () => navigation.navigate('OpenOrders', { title: 'All vehicles', filter: {} });

  return (
    <DrawerScreen
      title="Reports"
      actions={<IconButton icon="file-export-outline" label="Export" onPress={() => navigation.navigate('Export')} />}
    >
      <ScrollContent canRefresh onRefresh={report.refresh}>
        <ShopNowCard openOrders={openOrders} now={now} />
        <PeriodSelector selection={selection} title={period.title} onChange={setSelection} />
        <SummaryStatus report={report} />
        {report.summary && <PeriodFigures summary={report.summary} />}
        <UnpaidCard />
        {openOrders.length > 0 && (
          <>
            <Card
              title="Longest in the shop"
              icon="timer-sand"
              isList
              action={{ label: 'See all', name: 'See all vehicles', onPress: handleSeeAll }}
            >
              {openOrders.slice(0, LONGEST_STAY_COUNT).map((order) => (
                <BoardRow key={order.id} order={order} now={now} />
              ))}
            </Card>
            <TechnicianCard openOrders={openOrders} now={now} />
          </>
        )}
      </ScrollContent>
    </DrawerScreen>
  );
}

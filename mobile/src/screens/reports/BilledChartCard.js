import { useState } from 'react';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { formatMonth, formatShortDate, formatTime, parseLocalDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import SelectableBarChart from './SelectableBarChart';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_QUARTER = 3;
const LABELED_HOURS = [6, 12, 18];

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const shortMonthFormat = new Intl.DateTimeFormat(undefined, { month: 'short' });

// `formatAxisLabel` returns as much text as fits under `barCount` bars at 320 dp.
const INTERVAL_FORMATS = {
  hour: {
    formatName: formatTime,
    formatAxisLabel: (start) => (LABELED_HOURS.includes(start.getHours()) ? formatTime(start) : ''),
  },
  day: {
    formatName: (start) => `${weekdayFormat.format(start)}, ${formatShortDate(start)}`,
    formatAxisLabel(start, barCount) {
      if (barCount <= DAYS_PER_WEEK) {
        return weekdayFormat.format(start);
      }
      return start.getDate() % DAYS_PER_WEEK === 1 ? String(start.getDate()) : '';
    },
  },
  month: {
    formatName: formatMonth,
    formatAxisLabel(start, barCount) {
      const monthName = shortMonthFormat.format(start);
      return barCount <= MONTHS_PER_QUARTER ? monthName : monthName.charAt(0).toUpperCase();
    },
  },
};

function buildBars({ billedSeries, seriesInterval }) {
  const { formatName, formatAxisLabel } = INTERVAL_FORMATS[seriesInterval];
  return billedSeries.map(({ startsAt, amount }) => {
    const start = parseLocalDate(startsAt);
    return {
      id: startsAt,
      value: Number(amount),
      name: formatName(start),
      axisLabel: formatAxisLabel(start, billedSeries.length),
    };
  });
}

/** The chart names one bar with its exact amount, which needs less width than an axis of nine-digit values. */
export default function BilledChartCard({ summary }) {
  const formatAmount = useAmountFormat();
  const [showsList, setShowsList] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const cardProps = { title: `Billed by ${summary.seriesInterval}`, icon: 'chart-bar' };
  const bars = buildBars(summary);
  const billedBars = bars.filter((bar) => bar.value !== 0);

  if (billedBars.length === 0) {
    return null;
  }
  if (showsList) {
    return (
      <Card
        {...cardProps}
        isList
        action={{ label: 'Chart', name: 'Show as chart', onPress: () => setShowsList(false) }}
      >
        {billedBars.map((bar) => (
          <ListRow key={bar.id} accessible title={bar.name} value={formatAmount(bar.value)} />
        ))}
      </Card>
    );
  }

  const highestBar = billedBars.reduce((highest, bar) => (bar.value > highest.value ? bar : highest));
  const selectedBar = bars.find((bar) => bar.id === selectedId) ?? highestBar;
  return (
    <Card {...cardProps} action={{ label: 'List', name: 'Show as list', onPress: () => setShowsList(true) }}>
      <Row accessible>
        <Fill>
          <Text variant="small" color="secondaryText">
            {joinDetails(selectedBar === highestBar && highestBar.value > 0 && 'Best', selectedBar.name)}
          </Text>
        </Fill>
        <Text weight="bold" color="primaryPressed">
          {formatAmount(selectedBar.value)}
        </Text>
      </Row>
      <SelectableBarChart
        bars={bars}
        description={billedBars.map((bar) => `${bar.name}: ${formatAmount(bar.value)}`).join('; ')}
        selectedId={selectedBar.id}
        onSelect={setSelectedId}
      />
    </Card>
  );
}

import Columns from '../../components/Columns';
import StatTile from '../../components/StatTile';
import { formatCount, formatNumber } from '../../utils/numberFormat';

const NO_FIGURE = '–';
const HOURS_PER_DAY = 24;

function formatStay(hourCount) {
  if (hourCount === null) {
    return NO_FIGURE;
  }
  const dayCount = Number((hourCount / HOURS_PER_DAY).toFixed(1));
  return hourCount < HOURS_PER_DAY ? formatCount(hourCount, 'hour') : formatCount(dayCount, 'day');
}

function formatAcceptance({ acceptedQuoteCount, decidedQuoteCount }) {
  return decidedQuoteCount === 0 ? NO_FIGURE : `${Math.round((acceptedQuoteCount / decidedQuoteCount) * 100)}%`;
}

export default function WorkTiles({ summary }) {
  return (
    <Columns minWidth={108}>
      <StatTile label="Delivered" value={formatNumber(summary.deliveredCount)} />
      <StatTile label="Average stay" value={formatStay(summary.averageStayHours)} />
      <StatTile label="Quotes accepted" value={formatAcceptance(summary)} />
    </Columns>
  );
}

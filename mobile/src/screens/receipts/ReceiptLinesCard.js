import Card from '../../components/Card';
import LineRow from '../lines/LineRow';
import TotalsRow from '../lines/TotalsRow';

export default function ReceiptLinesCard({ lines, totals, currency, taxLabel }) {
  return (
    <Card title="Parts and labor" icon="wrench-outline" isList>
      {lines.map((line) => (
        <LineRow key={line.id} line={line} currency={currency} />
      ))}
      <TotalsRow totals={totals} currency={currency} taxLabel={taxLabel} />
    </Card>
  );
}

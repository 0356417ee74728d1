import Card from '../../components/Card';
import { getLinesTitle } from '../lines/lineDisplay';
import ReadOnlyLines from '../lines/ReadOnlyLines';
import TotalsRow from '../lines/TotalsRow';

export default function ReceiptLinesCard({ lines, currency, taxLabel }) {
  return (
    <Card title={getLinesTitle(lines)} icon="wrench-outline" isList>
      <ReadOnlyLines lines={lines} currency={currency} />
      <TotalsRow lines={lines} currency={currency} taxLabel={taxLabel} />
    </Card>
  );
}

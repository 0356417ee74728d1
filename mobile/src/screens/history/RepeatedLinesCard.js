import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { useCompany } from '../../hooks/useCompany';
import ReadOnlyLines from '../lines/ReadOnlyLines';

export default function RepeatedLinesCard({ lines }) {
  const { currency } = useCompany();
  if (lines.length === 0) {
    return null;
  }
  return (
    <Card title="Same parts and labor" icon="repeat" isList>
      <ReadOnlyLines lines={lines.map((line, index) => ({ ...line, id: index }))} currency={currency} />
      <MessageRow>At today’s rates, without discounts. You can edit them on the order.</MessageRow>
    </Card>
  );
}

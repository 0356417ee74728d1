import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { useCompany } from '../../hooks/useCompany';
import LineRow from '../lines/LineRow';

export default function RepeatedLinesCard({ lines }) {
  const { currency } = useCompany();
  if (lines.length === 0) {
    return null;
  }
  return (
    <Card title="Same parts and labor" icon="repeat" isList>
      {lines.map((line, index) => (
        <LineRow key={index} line={line} currency={currency} />
      ))}
      <MessageRow>At today’s rates, without discounts. You can edit them on the order.</MessageRow>
    </Card>
  );
}

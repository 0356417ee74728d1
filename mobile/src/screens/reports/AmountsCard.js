import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';

/** `rows` and `total` are `{ label, details?, amount }`. Without rows, the card shows `emptyMessage`. */
export default function AmountsCard({ title, icon, rows, total, emptyMessage }) {
  const formatAmount = useAmountFormat();
  return (
    <Card title={title} icon={icon} isList>
      {rows.map(({ label, details, amount }) => (
        <ListRow key={label} accessible title={label} subtitle={details} value={formatAmount(amount)} />
      ))}
      {rows.length === 0 ? (
        <MessageRow>{emptyMessage}</MessageRow>
      ) : (
        <ListRow
          accessible
          title={total.label}
          subtitle={total.details}
          trailing={<Text variant="title">{formatAmount(total.amount)}</Text>}
        />
      )}
    </Card>
  );
}

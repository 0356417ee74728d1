import Card from '../../components/Card';
import { useAmountFormat } from '../../hooks/useCompany';
import AmountRow from './AmountRow';

export default function PartsAndLaborCard({ summary: { partsTotal, laborTotal, partsProfit } }) {
  const formatAmount = useAmountFormat();
  const [partsAmount, laborAmount] = [Number(partsTotal), Number(laborTotal)];
  if (partsAmount === 0 && laborAmount === 0 && !partsProfit) {
    return null;
  }

  const hasShares = partsAmount > 0 && laborAmount > 0;
  const partsPercent = Math.round((partsAmount / (partsAmount + laborAmount)) * 100);
  return (
    <Card title="Parts and labor" icon="wrench-outline" isList>
      <AmountRow label="Parts" details={hasShares && `${partsPercent}% of sales`} amount={partsTotal} />
      <AmountRow label="Labor" details={hasShares && `${100 - partsPercent}% of sales`} amount={laborTotal} />
      {partsProfit && (
        <AmountRow
          isTotal
          label="Profit on parts"
          details={
            Number(partsProfit.salesTotal) > 0
              ? `On ${formatAmount(partsProfit.salesTotal)} of parts with a cost`
              : 'After credits and voids'
          }
          amount={partsProfit.profit}
        />
      )}
    </Card>
  );
}

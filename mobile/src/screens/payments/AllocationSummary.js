import { compareAmounts, negateAmount, subtractAmounts, sumAmounts } from '@hoistbook/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { selectOrderVehicle } from '../../store/recordSelectors';
import { formatCount } from '../../utils/numberFormat';
import { formatPlate, joinDetails } from '../../utils/textFormat';
import AmountLine from './AmountLine';
import { formatBillTitle } from './balanceDisplay';

const MAX_LINE_COUNT = 10;

const sumAllocations = (allocations) => sumAmounts(allocations.map(({ amount }) => amount));

function AllocationLine({ order, amount }) {
  const formatAmount = useAmountFormat();
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  const remainingAmount = subtractAmounts(order.balanceDue, amount);
  const remainingText = compareAmounts(remainingAmount, 0) > 0 && `${formatAmount(remainingAmount)} left`;
  return (
    <AmountLine
      label={joinDetails(formatBillTitle(order), formatPlate(vehicle), remainingText)}
      value={formatAmount(amount)}
    />
  );
}

/** Shows the `moves` of `allocateOverpayments`, the result of `allocatePayment`, and what it leaves of the customer's `balanceDue`. */
export default function AllocationSummary({ moves, allocations, balanceDue }) {
  const formatAmount = useAmountFormat();
  const olderAllocations = allocations.slice(0, -MAX_LINE_COUNT);
  const remainingBalance = subtractAmounts(balanceDue, sumAllocations(allocations));
  const isOverpayment = compareAmounts(remainingBalance, 0) < 0;
  return (
    <View>
      <Text weight="medium">
        Pays {formatCount(allocations.length, 'order')}
        {allocations.length > 1 && ', oldest first'}
      </Text>
      {moves.length > 0 && (
        <Text variant="small" color="secondaryText">
          The {formatAmount(sumAllocations(moves))} overpaid earlier is used first.
        </Text>
      )}
      {olderAllocations.length > 0 && (
        <AmountLine
          label={formatCount(olderAllocations.length, 'older order')}
          value={formatAmount(sumAllocations(olderAllocations))}
        />
      )}
      {allocations.slice(-MAX_LINE_COUNT).map((allocation) => (
        <AllocationLine key={allocation.order.id} {...allocation} />
      ))}
      <AmountLine
        label={isOverpayment ? 'Overpaid after this' : 'Owes after this'}
        value={formatAmount(isOverpayment ? negateAmount(remainingBalance) : remainingBalance)}
        isTotal
      />
    </View>
  );
}

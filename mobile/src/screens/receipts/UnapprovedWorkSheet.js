import { calculateTotals, calculateUnapprovedAmount, isQuoteRejected, listUnapprovedLines } from '@hoistbook/domain';
import { View } from 'react-native';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from '../payments/AmountLine';
import { listWorkItems } from '../quotes/workDisplay';

/** Closes with "approve", with "issue", or when dismissed with undefined. */
export default function UnapprovedWorkSheet({ order, onClose }) {
  const formatAmount = useAmountFormat();
  return (
    <Sheet
      title="Bill work that isn’t approved?"
      onClose={() => onClose()}
      footer={
        <Columns>
          <Button variant="secondary" onPress={() => onClose('issue')}>
            Issue anyway
          </Button>
          <Button onPress={() => onClose('approve')}>Record approval</Button>
        </Columns>
      }
    >
      <Text color="secondaryText">
        {isQuoteRejected(order) && 'The customer rejected the quote. '}
        No approval covers {formatAmount(calculateUnapprovedAmount(order))} of the total.
      </Text>
      <View>
        {listWorkItems(listUnapprovedLines(order)).map(({ key, title, lines }) => (
          <AmountLine key={key} label={title} value={formatAmount(calculateTotals(lines).total)} />
        ))}
      </View>
    </Sheet>
  );
}

import {
  calculateLineAmount,
  calculateUnapprovedAmount,
  isQuoteRejected,
  listUnapprovedLines,
} from '@hoistbook/domain';
import { View } from 'react-native';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from '../payments/AmountLine';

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
        The total is {formatAmount(calculateUnapprovedAmount(order))} more than the customer approved.
      </Text>
      <View>
        {listUnapprovedLines(order).map((line) => (
          <AmountLine key={line.id} label={line.description} value={formatAmount(calculateLineAmount(line))} />
        ))}
      </View>
    </Sheet>
  );
}

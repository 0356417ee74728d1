import { applyLineChanges, compareAmounts } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { editLines } from '../../actions/lineActions';
import MessageRow from '../../components/lists/MessageRow';
import { useWriteAction } from '../../hooks/useWriteAction';
import LinkRow from './LinkRow';

/** For a tax-exempt customer's `order`. With `canEdit`, it offers to remove the tax of lines from before the exemption. */
export default function TaxExemptRow({ order, pricing, canEdit }) {
  const dispatch = useDispatch();
  const taxedLines = order.lines.filter((line) => !line.isShopSupplies && compareAmounts(line.taxRate, 0) > 0);
  const [handleRemoveTax] = useWriteAction(() => {
    const untaxedLines = taxedLines.map((line) => applyLineChanges(pricing, line, { taxRate: '0' }));
    return dispatch(editLines(taxedLines, untaxedLines));
  });

  return taxedLines.length > 0 ? (
    <LinkRow links={[canEdit && { label: 'Tax-exempt customer: remove the tax', onPress: handleRemoveTax }]} />
  ) : (
    <MessageRow>This customer is tax exempt.</MessageRow>
  );
}

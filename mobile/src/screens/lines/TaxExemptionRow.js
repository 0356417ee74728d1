import { useDispatch } from 'react-redux';

import { editLines } from '../../actions/lineActions';
import MessageRow from '../../components/lists/MessageRow';
import { useWriteAction } from '../../hooks/useWriteAction';
import LinkRow from './LinkRow';

/** For the order of a tax-exempt customer. A line that returns to a quote from before the exemption has tax again. */
export default function TaxExemptionRow({ order, canEdit }) {
  const dispatch = useDispatch();
  const [handleRemoveTax] = useWriteAction(() => {
    const untaxedLines = order.lines.map((line) => ({ ...line, taxRate: '0', hasOwnTaxRate: false }));
    return dispatch(editLines(order.lines, untaxedLines));
  });

  if (Number(order.taxTotal) === 0) {
    return <MessageRow>This customer is tax exempt.</MessageRow>;
  }
  return (
    canEdit && (
      <>
        <MessageRow>This customer is tax exempt, but some lines have tax.</MessageRow>
        <LinkRow hasBorder={false} links={[{ label: 'Remove tax', onPress: handleRemoveTax }]} />
      </>
    )
  );
}

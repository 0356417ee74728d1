import { removeLineTax } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { editLines } from '../../actions/lineActions';
import MessageRow from '../../components/lists/MessageRow';
import { useWriteAction } from '../../hooks/useWriteAction';
import LinkRow from './LinkRow';

/** For the order of a tax-exempt customer. Lines from before the exemption can still have tax. */
export default function TaxExemptionRow({ order, canEdit }) {
  const dispatch = useDispatch();
  const [handleRemoveTax] = useWriteAction(() => dispatch(editLines(order.lines, order.lines.map(removeLineTax))));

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

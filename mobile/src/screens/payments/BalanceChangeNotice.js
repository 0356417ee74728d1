import { compareAmounts } from '@hoistbook/domain';

import Notice from '../../components/Notice';
import { useAmountFormat } from '../../hooks/useCompany';

export default function BalanceChangeNotice({ balanceDue }) {
  const formatAmount = useAmountFormat();
  const amountText = compareAmounts(balanceDue, 0) > 0 ? formatAmount(balanceDue) : 'Nothing';
  return <Notice icon="cellphone-arrow-down">The balance changed on another phone. {amountText} is due now.</Notice>;
}

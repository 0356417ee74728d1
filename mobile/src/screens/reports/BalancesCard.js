import { sumBalances } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { BALANCE_AGE_LABELS } from '../../constants/labels';
import AmountRow from './AmountRow';

export default function BalancesCard({ balances }) {
  const navigation = useNavigation();
  const groups = balances.filter(({ orders }) => orders.length > 0);
  return (
    <Card title="Balances by age" icon="cash-clock" isList>
      {groups.map(({ key, orders, balanceDue }) => (
        <AmountRow
          key={key}
          label={BALANCE_AGE_LABELS[key]}
          count={orders.length}
          amount={balanceDue}
          onPress={() => navigation.navigate('Balances', { groupKey: key })}
        />
      ))}
      {groups.length === 0 ? (
        <MessageRow>Nobody owes you anything.</MessageRow>
      ) : (
        <AmountRow
          isTotal
          label="Total today"
          amount={sumBalances(groups)}
          onPress={() => navigation.navigate('Balances', {})}
        />
      )}
    </Card>
  );
}

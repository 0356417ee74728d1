import { isOrderOpen } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Notice from '../../components/Notice';
import { selectOrderVehicle, selectOtherOpenOrder } from '../../store/recordSelectors';
import { formatOrderTitle, formatPlate } from '../../utils/textFormat';

export function describeSecondOrder(vehicle, otherOrder) {
  return `${formatPlate(vehicle)} is also on the board as ${formatOrderTitle(otherOrder)}.`;
}

export default function SecondOrderNotice({ order }) {
  const navigation = useNavigation();
  const otherOrder = useSelector((state) => isOrderOpen(order) && selectOtherOpenOrder(state, order));
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  if (!otherOrder) {
    return null;
  }
  const action = { label: 'Open', onPress: () => navigation.push('Order', { orderId: otherOrder.id }) };
  return (
    <Notice icon="content-duplicate" action={action}>
      {describeSecondOrder(vehicle, otherOrder)}
    </Notice>
  );
}

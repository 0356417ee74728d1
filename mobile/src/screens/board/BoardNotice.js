import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

import Notice from '../../components/Notice';
import { usePlanBanner } from '../../components/usePlanBanner';
import { selectBoardAlert } from './boardAlerts';

export default function BoardNotice({ now }) {
  const navigation = useNavigation();
  const alert = useSelector((state) => selectBoardAlert(state, now), shallowEqual);
  const planBanner = usePlanBanner();
  if (!alert || planBanner) {
    return null;
  }
  const action = { label: 'Open', onPress: () => navigation.navigate('Order', { orderId: alert.orderId }) };
  return (
    <Notice icon={alert.icon} action={action}>
      {alert.message}
    </Notice>
  );
}

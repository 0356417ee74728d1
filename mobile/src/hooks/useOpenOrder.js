import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { fetchOrder } from '../actions/historyActions';
import { selectOrder } from '../store/recordSelectors';
import { useAction } from './useAction';

/** Returns `[openOrder, isOpening]`. An order that is too old to be cached is fetched first. */
export function useOpenOrder(orderId) {
  const navigation = useNavigation();
  const store = useStore();
  return useAction(async () => {
    if (!selectOrder(store.getState(), orderId)) {
      await store.dispatch(fetchOrder(orderId));
    }
    navigation.navigate('Order', { orderId });
  });
}

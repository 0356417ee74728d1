import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import { useWriteAction } from '../../hooks/useWriteAction';

export default function RepeatJobButton({ order }) {
  const navigation = useNavigation();
  const [handlePress] = useWriteAction(() =>
    navigation.navigate('NewOrder', { vehicleId: order.vehicleId, repeatedOrderId: order.id }),
  );
  return (
    <Button variant="secondary" icon="repeat" onPress={handlePress}>
      Repeat this order
    </Button>
  );
}

import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import GroupedList from '../../components/lists/GroupedList';
import Screen from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useOrderHistory } from '../../hooks/useOrderHistory';
import HistoryStateRow from './HistoryStateRow';
import OrderRow from './OrderRow';

/** Every order whose `route.params.fieldName` ("vehicleId" or "customerId") is `route.params.id`. */
export default function OrderHistoryScreen({ route }) {
  const { fieldName, id, subtitle } = route.params;
  const { orders, loadState, refresh } = useOrderHistory(fieldName, id);

  return (
    <Screen title="All orders" subtitle={subtitle}>
      <GroupedList
        sections={[{ key: 'orders', data: orders }]}
        renderRow={(order) => <OrderRow order={order} showsPlate={fieldName === 'customerId'} />}
        header={
          <Card isList style={styles.header}>
            <HistoryStateRow orders={orders} loadState={loadState} />
          </Card>
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.md },
});

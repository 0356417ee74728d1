import { useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { selectCustomers, selectVehicles } from '../../store/recordSelectors';
import { formatRecordCounts } from './importDisplay';

const selectRecordCount = (state) => selectCustomers(state).length + selectVehicles(state).length;

/** The progress is the share of the preview's records that have reached this phone. */
export default function ImportProgress({ flow, headerProps }) {
  const { customerCount, vehicleCount } = flow.summary;
  const recordCount = useSelector(selectRecordCount);
  const [initialCount] = useState(recordCount);
  const progress = Math.min(Math.max(recordCount - initialCount, 0) / (customerCount + vehicleCount), 1);
  return (
    <Screen {...headerProps}>
      <ScrollContent>
        <Card title="Importing" icon="tray-arrow-down">
          <Text variant="display">{Math.floor(progress * 100)}%</Text>
          <View>
            <ProgressBar progress={progress} aria-label="Import progress" />
          </View>
          <Text>Adding {formatRecordCounts(customerCount, vehicleCount)}</Text>
          <Text variant="small" color="secondaryText">
            Your team can keep working. If this is interrupted, import the same file again.
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

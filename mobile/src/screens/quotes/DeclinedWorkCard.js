import { areLinesLocked } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { addLines } from '../../actions/lineActions';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatOrderTitle } from '../../utils/textFormat';
import { showToast } from '../../utils/toast';
import { useDeclinedWork } from './useDeclinedWork';
import { describeDeclinedLines, listWorkItems } from './workDisplay';

/** The work that the vehicle's owner turned down. It is added to the vehicle's open order, or else starts a new one. */
export default function DeclinedWorkCard({ vehicle }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const work = useDeclinedWork(vehicle);
  const order = work.openOrders.findLast((openOrder) => !areLinesLocked(openOrder));

  const [handleChoose] = useWriteAction(async (lines) => {
    const declinedLines = await work.chooseLines(lines);
    if (declinedLines && order) {
      await dispatch(addLines(order.id, work.repeatLines(declinedLines)));
      showToast(`Added to ${formatOrderTitle(order)}.`);
    } else if (declinedLines) {
      navigation.navigate('NewOrder', { vehicleId: vehicle.id, declinedLines });
    }
  });

  if (work.lines.length === 0) {
    return null;
  }
  return (
    <Card
      title="Declined work"
      icon="history"
      isList
      action={{ label: 'Add or dismiss', onPress: () => handleChoose(work.lines) }}
    >
      {listWorkItems(work.lines).map(({ key, title, lines }) => (
        <ListRow
          key={key}
          title={title}
          subtitle={describeDeclinedLines(lines)}
          value={work.formatLines(lines)}
          onPress={() => handleChoose(lines)}
        />
      ))}
    </Card>
  );
}

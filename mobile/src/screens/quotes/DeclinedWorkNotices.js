import Notice from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { formatShortDate } from '../../utils/dateFormat';
import { useDeclinedWork } from './useDeclinedWork';
import { summarizeWork } from './workDisplay';

/**
 * Offers the vehicle's declined work, with a notice for each order that it was declined on.
 *
 * On an order, `onAdd` gets the new lines. At check-in, `addedLines` are the items of `vehicle.declinedLines` that the
 * user has added, `onChange` gets the new list, and `otherLines` are the lines that the new order gets besides.
 */
export default function DeclinedWorkNotices({ vehicle, addedLines = [], otherLines = [], onChange, onAdd }) {
  const work = useDeclinedWork(vehicle, [...addedLines, ...otherLines]);
  const orderIds = [...new Set(work.lines.map((line) => line.orderId))];
  const [handleAdd] = useAction((lines) =>
    onAdd ? onAdd(work.repeatLines(lines)) : onChange([...addedLines, ...lines]),
  );
  const summarizeLines = (lines) => `${summarizeWork(lines)}, ${work.formatLines(lines)}`;

  async function handleChoose(lines) {
    const chosenLines = await work.chooseLines(lines);
    if (chosenLines) {
      await handleAdd(chosenLines);
    }
  }

  function renderOffer(orderId) {
    const lines = work.lines.filter((line) => line.orderId === orderId);
    return (
      <Notice
        key={orderId}
        icon="history"
        action={{ label: 'Add', onPress: () => handleAdd(lines) }}
        link={lines.length > 1 && { label: 'Choose lines', onPress: () => handleChoose(lines) }}
        onDismiss={() => work.dismissLines(lines)}
      >
        Declined {formatShortDate(lines[0].declinedAt)}: {summarizeLines(lines)}
      </Notice>
    );
  }

  return (
    <>
      {addedLines.length > 0 && (
        <Notice tone="success" icon="check" action={{ label: 'Remove', onPress: () => onChange([]) }}>
          Added: {summarizeLines(addedLines)}
        </Notice>
      )}
      {orderIds.map(renderOffer)}
    </>
  );
}

import { useState } from 'react';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Sheet from '../../components/overlays/Sheet';
import AmountRow from './AmountRow';
import WorkChecklist from './WorkChecklist';
import { describeDeclinedLines } from './workDisplay';

/** Chooses among declined `lines`. It closes with the lines to add, or passes the chosen ones to `onDismiss`. */
export default function DeclinedWorkSheet({ lines, formatLines, onDismiss, onClose }) {
  const [uncheckedIds, setUncheckedIds] = useState([]);
  const chosenLines = lines.filter((line) => !uncheckedIds.includes(line.id));
  const isEmpty = chosenLines.length === 0;

  function handleDismiss() {
    onClose();
    return onDismiss(chosenLines);
  }

  return (
    <Sheet
      title="Declined work"
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" disabled={isEmpty} onPress={handleDismiss}>
            Dismiss
          </Button>
          <Button disabled={isEmpty} onPress={() => onClose(chosenLines)}>
            Add to order
          </Button>
        </Columns>
      }
    >
      <Card isList>
        <WorkChecklist
          lines={lines}
          uncheckedIds={uncheckedIds}
          describeLines={describeDeclinedLines}
          formatLines={formatLines}
          onChange={setUncheckedIds}
        />
        <AmountRow label="At today’s prices" amountText={formatLines(chosenLines)} />
      </Card>
    </Sheet>
  );
}

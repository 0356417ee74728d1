import { useState } from 'react';

import Button from '../../components/Button';
import Checkbox from '../../components/forms/Checkbox';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';

/** Closes with the indexes of the chosen `columns`, in the order in which they were checked. */
export default function ColumnPickerSheet({ title, columns, initialIndexes, onClose }) {
  const [indexes, setIndexes] = useState(initialIndexes);
  return (
    <Sheet title={title} footer={<Button onPress={() => onClose(indexes)}>Done</Button>} onClose={onClose}>
      <Text variant="small" color="secondaryText">
        Check the column of your file that has this. If it’s split over several, check each in order.
      </Text>
      {columns.map(({ index, header, example }) => (
        <Checkbox
          key={index}
          label={header}
          hint={example}
          isChecked={indexes.includes(index)}
          onChange={(isChecked) =>
            setIndexes(isChecked ? [...indexes, index] : indexes.filter((other) => other !== index))
          }
        />
      ))}
    </Sheet>
  );
}

import { useSelector } from 'react-redux';

import Icon from '../../components/Icon';
import { RowFrame } from '../../components/lists/ListRow';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { selectCustomer } from '../../store/recordSelectors';

/** It renders nothing for a customer without notes. */
export default function CustomerNotesRow({ customerId }) {
  const notes = useSelector((state) => selectCustomer(state, customerId)?.notes);
  if (!notes) {
    return null;
  }
  return (
    <RowFrame>
      <Row>
        <Icon name="note-text-outline" size={18} />
        <Fill>
          <Text variant="small" numberOfLines={6}>
            {notes}
          </Text>
        </Fill>
      </Row>
    </RowFrame>
  );
}

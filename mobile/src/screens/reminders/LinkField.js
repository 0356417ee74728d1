import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/lists/ListRow';
import { useOverlay } from '../../context/OverlayContext';
import { selectLinkLabel } from '../../store/reminderSelectors';
import LinkPickerSheet from './LinkPickerSheet';

export const NO_LINK = { orderId: null, customerId: null };

/** Shows the link of `reminder`, and calls `onChange({ orderId, customerId })`. */
export default function LinkField({ reminder, onChange }) {
  const openOverlay = useOverlay();
  const linkLabel = useSelector((state) => selectLinkLabel(state, reminder));

  async function handlePick() {
    const link = await openOverlay(LinkPickerSheet);
    if (link) {
      onChange(link);
    }
  }

  return (
    <Card isList>
      {linkLabel ? (
        <ListRow
          icon="link-variant"
          title={linkLabel}
          trailing={<IconButton variant="plain" icon="close" label="Remove link" onPress={() => onChange(NO_LINK)} />}
        />
      ) : (
        <ListRow icon="link-variant" title="Link an order or customer" onPress={handlePick} />
      )}
    </Card>
  );
}

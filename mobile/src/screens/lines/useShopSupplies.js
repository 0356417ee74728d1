import { applyShopSupplies, compareAmounts } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { addLines, removeLinesWithUndo } from '../../actions/lineActions';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatMoney, formatPercent } from '../../utils/numberFormat';

/** Returns `handleOpen(line)` for the shop supplies of `order`, and `handleRestore` while removed ones can return. */
export function useShopSupplies(order, pricing) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const { suppliesRate, suppliesCap, currency } = pricing.company;
  const { lines } = applyShopSupplies(pricing, { ...order, hasRemovedSupplies: false }, order.updatedAt);
  const removedLine = order.hasRemovedSupplies && lines.find((line) => line.isShopSupplies);

  const [handleRestore] = useWriteAction(() => dispatch(addLines(order.id, [removedLine])));
  const [handleRemove] = useAction((line) => dispatch(removeLinesWithUndo(order.id, [line], 'Shop supplies removed.')));
  const [handleOpen] = useWriteAction((line) => {
    const capText = suppliesCap ? `, up to ${formatMoney(suppliesCap, currency)}` : '';
    const description =
      compareAmounts(suppliesRate, 0) > 0 && `Your shop adds ${formatPercent(suppliesRate)} of labor${capText}.`;
    const removeAction = {
      icon: 'trash-can-outline',
      label: 'Remove from this order',
      description,
      onPress: () => handleRemove(line),
    };
    return openOverlay(ActionSheet, { title: line.description, actions: [removeAction] });
  });

  return { handleOpen, handleRestore: removedLine ? handleRestore : undefined };
}

import Columns from '../../components/Columns';
import StatTile from '../../components/StatTile';
import { useAmountFormat } from '../../hooks/useCompany';

// In dp. Tiles get a row each when their amounts need more than half of it.
const TILE_CHARACTER_WIDTH = 12;
const TILE_PADDING = 16;

export default function MoneyTiles({ summary }) {
  const formatAmount = useAmountFormat();
  const billedText = formatAmount(summary.billedTotal);
  const collectedText = formatAmount(summary.collectedTotal);
  return (
    <Columns minWidth={Math.max(billedText.length, collectedText.length) * TILE_CHARACTER_WIDTH + TILE_PADDING}>
      <StatTile label="Billed" value={billedText} isSelected />
      <StatTile label="Collected" value={collectedText} />
    </Columns>
  );
}

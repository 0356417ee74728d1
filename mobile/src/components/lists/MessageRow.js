import Text from '../Text';
import { RowFrame } from './ListRow';

/** A line of secondary text in a list card, such as its empty state. */
export default function MessageRow({ children }) {
  return (
    <RowFrame>
      <Text variant="small" color="secondaryText">
        {children}
      </Text>
    </RowFrame>
  );
}

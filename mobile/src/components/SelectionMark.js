import Icon from './Icon';

/** Ends a row that is one option of a choice. */
export default function SelectionMark({ isSelected }) {
  return isSelected ? <Icon name="check-circle" color="primary" /> : <Icon name="circle-outline" color="outline" />;
}

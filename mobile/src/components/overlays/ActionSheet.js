import ListRow from '../lists/ListRow';
import Sheet from './Sheet';

/** A menu of `actions`, each `{ icon, label, description?, onPress }`. Falsy items are left out. */
export default function ActionSheet({ title, actions, onClose }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          subtitle={action.description}
          onPress={() => handlePress(action)}
        />
      ))}
    </Sheet>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../Button';

/** Keeps optional fields behind a "More" link. Pass `isOpen` when one of them has a value. */
export default function MoreFields({ isOpen = false, children }) {
  const [wasOpened, setWasOpened] = useState(isOpen);
  // Clearing the last value must not hide its field.
  if (isOpen && !wasOpened) {
    setWasOpened(true);
  }
  if (wasOpened) {
    return children;
  }
  return (
    <Button variant="link" icon="chevron-down" style={styles.button} onPress={() => setWasOpened(true)}>
      More
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});

import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Row from '../../components/Row';
import { COLORS } from '../../constants/theme';

/** A list card's row of `links`, each `{ label, name?, onPress }`. Falsy items are left out. */
export default function LinkRow({ links, hasBorder = true }) {
  const shownLinks = links.filter(Boolean);
  if (shownLinks.length === 0) {
    return null;
  }
  return (
    <Row style={[styles.row, hasBorder && styles.border]}>
      {shownLinks.map(({ label, name, onPress }) => (
        <Button key={label} variant="link" aria-label={name} onPress={onPress} style={styles.link}>
          {label}
        </Button>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', gap: 0 },
  border: { borderTopWidth: 1, borderTopColor: COLORS.border },
  link: { flexGrow: 1, borderRadius: 0 },
});

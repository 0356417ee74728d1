import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

/** Holds the search field, tiles or chips that stay above a list. */
export default function ListToolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
});

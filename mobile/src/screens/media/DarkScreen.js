import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Header from '../../components/Header';
import { COLORS, SPACING } from '../../constants/theme';

/** The black frame of the recorder and the viewer. Props other than `footer` go to the Header. */
export default function DarkScreen({ footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Header leading="close" color="black" {...headerProps} />
      <View style={styles.content}>{children}</View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.black },
  content: { flex: 1 },
  footer: { gap: SPACING.sm, padding: SPACING.md },
});

import { StyleSheet, View } from 'react-native';

import { COLORS } from '../constants/theme';
import Footer from './Footer';
import Header from './Header';
import KeyboardSafeView from './KeyboardSafeView';
import OfflineStrip from './OfflineStrip';

/** The frame of every screen. `footer` holds the main Buttons, and the other props go to the Header. */
export default function Screen({ footer, children, ...headerProps }) {
  return (
    <KeyboardSafeView style={styles.screen}>
      <Header {...headerProps} />
      <OfflineStrip />
      <View style={styles.content}>{children}</View>
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  content: { flex: 1 },
});

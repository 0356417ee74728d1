import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { COLORS } from '../constants/theme';
import Footer from './Footer';
import Header from './Header';
import OfflineStrip from './OfflineStrip';

/** The frame of every screen. `footer` holds the main Buttons, and the other props go to the Header. */
export default function Screen({ footer, children, ...headerProps }) {
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...headerProps} />
      <OfflineStrip />
      <View style={styles.content}>{children}</View>
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  content: { flex: 1 },
});

import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../constants/theme';
import AppMark from './AppMark';
import KeyboardSafeView from './KeyboardSafeView';
import Text from './Text';

/** The red screen with the app's mark. `title`, `message` and `children` go on a white card below it. */
export default function BrandScreen({ title, message, children }) {
  return (
    <LinearGradient colors={[COLORS.primary, COLORS.primaryDark]} style={styles.fill}>
      <KeyboardSafeView style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.brand}>
              <AppMark size={80} />
              <Text variant="display" color="white">
                Hoistbook
              </Text>
              <Text color="white" style={styles.tagline}>
                Every job, from drop-off to pickup.
              </Text>
            </View>
            {Boolean(title) && (
              <View style={styles.card}>
                <Text variant="headline" role="heading">
                  {title}
                </Text>
                <Text variant="small" color="secondaryText" style={styles.message}>
                  {message}
                </Text>
                {children}
              </View>
            )}
          </ScrollView>
        </SafeAreaView>
      </KeyboardSafeView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xl },
  brand: { alignItems: 'center', gap: SPACING.sm },
  tagline: { textAlign: 'center' },
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.sheet, backgroundColor: COLORS.card },
  message: { marginTop: -SPACING.md },
});

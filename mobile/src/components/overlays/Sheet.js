import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useGuardedClose } from '../../hooks/useDiscardGuard';
import Footer from '../Footer';
import IconButton from '../IconButton';
import Row, { Fill } from '../Row';
import Text from '../Text';
import Backdrop from './Backdrop';

const ENTERING_ANIMATION = FadeInDown.duration(140);

/**
 * A bottom sheet with a fixed footer, for use inside an overlay. While `hasChanges`, it asks before closing.
 * `layout` is "form" (padded and scrolling), "rows" (ListRows, scrolling), "list" (full height, for a FlatList) or
 * "plain" (as tall as its children, which do their own scrolling).
 */
export default function Sheet({ title, layout = 'form', hasChanges = false, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const handleClose = useGuardedClose(hasChanges, onClose);

  return (
    <Backdrop onDismiss={handleClose}>
      <Animated.View
        role="dialog"
        entering={ENTERING_ANIMATION}
        style={[styles.sheet, layout === 'list' && styles.fullHeight, !footer && { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <Fill style={styles.title}>
            <Text variant="headline" role="heading">
              {title}
            </Text>
          </Fill>
          <IconButton variant="plain" icon="close" label="Close" onPress={handleClose} />
        </Row>
        {layout === 'list' || layout === 'plain' ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[layout]}>
            {children}
          </ScrollView>
        )}
        {Boolean(footer) && <Footer>{footer}</Footer>}
      </Animated.View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  title: { paddingVertical: SPACING.sm },
  form: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  rows: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});

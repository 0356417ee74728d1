import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';

const SHOW_DELAY_MS = 400;

/** Stands for rows that are loading. It shows only after a delay, so that it does not flash on each keystroke. */
export default function ListSpinner({ label }) {
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <ActivityIndicator aria-label={label} animating={isShown} color={COLORS.primary} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.xl },
});

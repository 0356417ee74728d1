import { MEDIA_LIMITS } from '@hoistbook/domain';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatDuration } from './mediaLabels';

const UPDATE_INTERVAL_MS = 250;

/** `startedAt` is in epoch milliseconds. */
export function getRecordedSeconds(startedAt) {
  return Math.min(Math.floor((Date.now() - startedAt) / 1000), MEDIA_LIMITS.videoSeconds);
}

/** The time left, over the viewfinder. */
export default function RecordingCountdown({ startedAt }) {
  const [recordedSeconds, setRecordedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setRecordedSeconds(getRecordedSeconds(startedAt)), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startedAt]);

  return (
    <View style={styles.pill}>
      <Text variant="title" color="white" role="timer" style={styles.digits}>
        {`${formatDuration(MEDIA_LIMITS.videoSeconds - recordedSeconds)} left`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: COLORS.primary,
  },
  digits: { fontVariant: ['tabular-nums'] },
});

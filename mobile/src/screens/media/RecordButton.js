import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Touchable from '../../components/Touchable';
import { COLORS, RADII } from '../../constants/theme';

export default function RecordButton({ isRecording, isBusy, onPress }) {
  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      disabled={isBusy}
      style={styles.ring}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={COLORS.white} />
      ) : (
        <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderWidth: 4,
    borderColor: COLORS.white,
    borderRadius: RADII.round,
  },
  recordSymbol: { width: 62, height: 62, borderRadius: RADII.round, backgroundColor: COLORS.primary },
  stopSymbol: { width: 32, height: 32, borderRadius: RADII.plate, backgroundColor: COLORS.primary },
});

import { MEDIA_LIMITS } from '@hoistbook/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import { queueAssets, selectCaptureTarget } from '../../actions/captureActions';
import IconButton from '../../components/IconButton';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import DarkMessage from './DarkMessage';
import DarkScreen from './DarkScreen';
import RecordButton from './RecordButton';
import RecordingCountdown, { getRecordedSeconds } from './RecordingCountdown';

export default function VideoRecorderScreen({ navigation, route }) {
  const store = useStore();
  const { VideoCamera } = useServices();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const [isLightOn, setIsLightOn] = useState(false);
  const [recordingStartedAt, setRecordingStartedAt] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const isRecording = recordingStartedAt !== null;

  const [handleRecord, hasUnsavedVideo] = useAction(async () => {
    const target = selectCaptureTarget(store.getState(), route.params.orderId);
    const startedAt = Date.now();
    setRecordingStartedAt(startedAt);
    const video = await cameraRef.current.recordVideo().finally(() => setRecordingStartedAt(null));
    await store.dispatch(
      queueAssets(target, [{ ...video, kind: 'video', durationSec: getRecordedSeconds(startedAt) }]),
    );
    setIsSaved(true);
  });
  const handleStop = () => cameraRef.current.stopRecording();

  // Leaving stops the recording, and the screen closes once the video is saved.
  usePreventRemove(hasUnsavedVideo && !isSaved, handleStop);
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <DarkScreen
      title="Record video"
      subtitle={`Up to ${MEDIA_LIMITS.videoSeconds} seconds`}
      actions={
        <IconButton
          icon={isLightOn ? 'flashlight' : 'flashlight-off'}
          label={isLightOn ? 'Turn light off' : 'Turn light on'}
          onPress={() => setIsLightOn(!isLightOn)}
        />
      }
    >
      <VideoCamera
        ref={cameraRef}
        isLightOn={isLightOn}
        style={StyleSheet.absoluteFill}
        onReady={() => setCameraState('ready')}
        onError={() => setCameraState('failed')}
      />
      {isRecording && <RecordingCountdown startedAt={recordingStartedAt} />}
      {cameraState === 'failed' ? (
        <DarkMessage icon="camera-off-outline">
          The camera didn’t start. Close any other app that’s using it and try again.
        </DarkMessage>
      ) : (
        <View style={styles.controls}>
          <RecordButton
            isRecording={isRecording}
            isBusy={cameraState === 'starting' || (hasUnsavedVideo && !isRecording)}
            onPress={isRecording ? handleStop : handleRecord}
          />
        </View>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  // In landscape, a footer would leave little height for the viewfinder.
  controls: { position: 'absolute', bottom: SPACING.lg, alignSelf: 'center' },
});

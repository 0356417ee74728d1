import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

/** Plays `uri`, a file URI or a signed URL, at once and with the platform's controls. */
export default function VideoPlayer({ uri, style, onError }) {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  // On Android, the default SurfaceView does not move with a scrolling list.
  return <VideoView player={player} surfaceType="textureView" contentFit="contain" style={style} />;
}

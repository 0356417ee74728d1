/** In a browser, expo-video ignores a `play()` that comes before its view has mounted. */
export default function VideoPlayer({ uri, style, onError }) {
  return <video src={uri} autoPlay controls playsInline style={style} onError={onError} />;
}

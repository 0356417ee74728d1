import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';

/** Edge-to-edge Android does not resize the window, and KeyboardAvoidingView misses a keyboard that is already open. */
function AndroidView({ style, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View style={[style, keyboardHeight > 0 && { paddingBottom: keyboardHeight + insets.bottom }]}>{children}</View>
  );
}

function IosView(props) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** A full-screen view whose content ends above the keyboard. */
export default Platform.select({ android: AndroidView, default: IosView });

import { Text as NativeText, StyleSheet } from 'react-native';

import { COLORS, paperTheme, TEXT_STYLES } from '../constants/theme';

/** `variant` is a key of TEXT_STYLES, `color` a key of COLORS, and `weight` "medium" or "bold". */
export default function Text({ variant = 'body', color = 'text', weight, style, ...props }) {
  return <NativeText {...props} style={[styles.text, styles[variant], colorStyles[color], styles[weight], style]} />;
}

const styles = StyleSheet.create({
  // The app's text is English, also where a line starts with an Arabic or Hebrew name.
  text: { ...paperTheme.fonts.default, textAlign: 'left', writingDirection: 'ltr' },
  ...TEXT_STYLES,
  medium: { fontWeight: '500' },
  bold: { fontWeight: '700' },
});

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(COLORS).map(([name, color]) => [name, { color }])),
);

import { Text as PaperText } from 'react-native-paper';

import { COLORS, TEXT_STYLES } from '../constants/theme';

const FONT_WEIGHTS = { medium: { fontWeight: '500' }, bold: { fontWeight: '700' } };

/** `variant` is a key of TEXT_STYLES, `color` a key of COLORS, and `weight` "medium" or "bold". */
export default function Text({ variant = 'body', color = 'text', weight, style, ...props }) {
  return <PaperText {...props} style={[TEXT_STYLES[variant], { color: COLORS[color] }, FONT_WEIGHTS[weight], style]} />;
}

import { DefaultTheme as NavigationDefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme } from 'react-native-paper';

import { COLORS } from './colors';

export { COLORS };

/** Text and background colors of pills and notices. */
export const TONES = {
  neutral: { color: COLORS.slate, backgroundColor: COLORS.border },
  purple: { color: '#5B21B6', backgroundColor: '#EDE9FE' },
  warning: { color: '#92400E', backgroundColor: '#FEF3C7' },
  info: { color: '#1E40AF', backgroundColor: '#DBEAFE' },
  success: { color: '#065F46', backgroundColor: '#D1FAE5' },
  dark: { color: COLORS.white, backgroundColor: COLORS.slate },
  danger: { color: '#991B1B', backgroundColor: '#FEE2E2' },
};

/** The fill of a chart segment for each tone. */
export const CHART_COLORS = {
  neutral: '#6B7280',
  purple: '#7C3AED',
  warning: '#D97706',
  info: '#2563EB',
  success: COLORS.success,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { plate: 6, control: 10, card: 12, sheet: 20, round: 999 };

/** The smallest side of a touch target, in dp. */
export const TOUCH_SIZE = 48;

export const TEXT_STYLES = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 19 },
  body: { fontSize: 16, lineHeight: 21 },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
};

const paperFonts = Object.fromEntries(
  Object.entries(PaperDefaultTheme.fonts).map(([variant, font]) => [variant, { ...font, letterSpacing: 0 }]),
);

export const paperTheme = {
  ...PaperDefaultTheme,
  fonts: paperFonts,
  colors: {
    ...PaperDefaultTheme.colors,
    primary: COLORS.primary,
    primaryContainer: COLORS.primaryTint,
    onPrimaryContainer: COLORS.primaryPressed,
    secondary: COLORS.slate,
    secondaryContainer: COLORS.primaryTint,
    onSecondaryContainer: COLORS.primaryPressed,
    tertiary: COLORS.slate,
    tertiaryContainer: COLORS.border,
    onTertiaryContainer: COLORS.text,
    background: COLORS.card,
    onBackground: COLORS.text,
    surface: COLORS.card,
    onSurface: COLORS.text,
    surfaceVariant: COLORS.border,
    onSurfaceVariant: COLORS.secondaryText,
    outline: COLORS.outline,
    outlineVariant: COLORS.border,
    error: COLORS.primaryPressed,
    inverseSurface: COLORS.slate,
    inverseOnSurface: COLORS.white,
    inversePrimary: COLORS.white,
    backdrop: COLORS.backdrop,
    elevation: {
      level0: 'transparent',
      level1: COLORS.card,
      level2: COLORS.card,
      level3: COLORS.card,
      level4: COLORS.card,
      level5: COLORS.card,
    },
  },
};

export const navigationTheme = {
  ...NavigationDefaultTheme,
  colors: {
    primary: COLORS.primary,
    background: COLORS.page,
    card: COLORS.card,
    text: COLORS.text,
    border: COLORS.border,
    notification: COLORS.primary,
  },
};

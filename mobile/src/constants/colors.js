// The theme's palette. It has no imports, so that the PDF templates can use it outside React Native.

export const COLORS = {
  primary: '#DC2626',
  primaryPressed: '#B91C1C',
  primaryDark: '#991B1B',
  primaryTint: '#FEF2F2',
  slate: '#374151',
  text: '#111827',
  secondaryText: '#5B6472',
  page: '#F3F4F6',
  card: '#FFFFFF',
  border: '#E5E7EB',
  outline: '#C4CAD3',
  placeholder: '#94A3B8',
  success: '#059669',
  white: '#FFFFFF',
  translucentWhite: 'rgba(255, 255, 255, 0.4)',
  black: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  // White text on these keeps a contrast of 4.5:1 over any photo.
  scrim: 'rgba(0, 0, 0, 0.6)',
  dangerScrim: 'rgba(153, 27, 27, 0.8)',
  pressedOverlay: 'rgba(17, 24, 39, 0.08)',
};

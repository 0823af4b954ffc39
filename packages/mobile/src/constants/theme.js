const brandColors = {
  accent: '#C9A227',
  accentLight: '#E5C048',
  sunlight: '#F5D873',
  onAccent: '#000000',
  scrim: '#000000B3',
  // QR codes, PDFs and the camera overlay are black and white in both themes.
  black: '#000000',
  white: '#FFFFFF',
};

export const themes = {
  dark: {
    isDark: true,
    colors: {
      ...brandColors,
      background: '#000000',
      surface: '#0F0E0A',
      surfaceRaised: '#1D1A10',
      border: '#352C10',
      inputBorder: '#776628',
      accentText: '#E5C048',
      text: '#FFFFFF',
      textSecondary: '#B5AE9A',
      positive: '#5CCB6B',
      negative: '#FF6B6B',
      warning: '#FFA726',
      chartPrimary: '#4ECDC4',
      chartSecondary: '#C9A227',
      chartTertiary: '#B79CED',
    },
  },
  light: {
    isDark: false,
    colors: {
      ...brandColors,
      background: '#FAF7EF',
      surface: '#FFFFFF',
      surfaceRaised: '#F3ECD6',
      border: '#E0D5B4',
      inputBorder: '#94854F',
      accentText: '#755A00',
      text: '#16130A',
      textSecondary: '#5C5645',
      positive: '#176B2D',
      negative: '#B3261E',
      warning: '#8A4B00',
      chartPrimary: '#0A716B',
      chartSecondary: '#94740A',
      chartTertiary: '#6B4BB5',
    },
  },
};

export const fonts = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  bold: 'SpaceGrotesk_700Bold',
};

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 12, card: 16, summaryCard: 24, pill: 999 };

export const sizes = { touchTarget: 48, button: 52, tabBar: 68 };

/** Returns a #RRGGBB colour with an opacity from 0 to 1. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

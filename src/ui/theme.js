// Plain values without React Native, so that the PDF and the widgets share them with the screens.

export const lightColors = {
  background: '#F7F8FA',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F2F4',
  border: '#EDEEF1',
  text: '#12151A',
  textMuted: '#636D81',
  primary: '#1F7A7C',
  onPrimary: '#FFFFFF',
  primarySoft: '#E7F6F6',
  accent: '#3FA9AB',
  danger: '#B42318',
  dangerSoft: '#FEF3F2',
  warning: '#93600F',
  warningSoft: '#FEF6E9',
  edge: '#98A2B3',
  shadow: '#10182812',
  backdrop: '#0E1115',
  toast: '#12151A',
  onToast: '#F2F4F7',
  toastAccent: '#5CC8CA',
  toastDanger: '#FDA29B',
  thumb: '#FFFFFF',
  track: '#D5D9E0',
  onTaskColor: '#12151A',
};

export const darkColors = {
  ...lightColors,
  background: '#0E1115',
  surface: '#171B21',
  surfaceMuted: '#232932',
  border: '#262C35',
  text: '#F2F4F7',
  textMuted: '#98A2B3',
  primary: '#5CC8CA',
  onPrimary: '#06282A',
  primarySoft: '#12302F',
  accent: '#5CC8CA',
  danger: '#FDA29B',
  dangerSoft: '#3A1714',
  warning: '#F5C26B',
  warningSoft: '#33260E',
  edge: '#5B6675',
  shadow: '#00000040',
  backdrop: '#000000',
  toast: '#2A313C',
  track: '#39424F',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

export const radii = { sheet: 26, card: 22, button: 16, input: 12, pill: 999 };

export const sizes = { screenMargin: 16, touchTarget: 44, button: 54, floatingButton: 56 };

export const durations = { short: 150, medium: 250 };

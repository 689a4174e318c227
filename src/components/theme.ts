const lightColors = {
  background: '#FFFFFF',
  /** Sheets, dialogs and the floating action card. */
  elevated: '#FFFFFF',
  surface: '#F2F3F7',
  surfacePressed: '#E4E6EE',
  surfaceSelected: '#FFFFFF',
  border: '#E0E2EA',
  track: '#D3D6E2',
  text: '#12141F',
  textMuted: '#5D6478',

  accent: '#4A4FE0',
  accentPressed: '#3A3EC2',
  onAccent: '#FFFFFF',
  accentSurface: '#E4E5FF',
  accentSurfacePressed: '#DBDDFF',

  recording: '#B80F23',
  recordingSolid: '#CF202D',
  recordingSolidPressed: '#A81621',
  recordingSurface: '#FFDEDB',
  recordingSurfacePressed: '#FFCBC6',

  warning: '#8F4400',
  warningSurface: '#FFEEDF',
  success: '#0B7A4B',

  backdrop: 'rgba(8, 8, 14, 0.45)',
  shadow: 'rgba(18, 20, 31, 0.1)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

const darkColors: Colors = {
  background: '#08080E',
  elevated: '#111219',
  surface: '#1B1C27',
  surfacePressed: '#272937',
  surfaceSelected: '#3A3D52',
  border: '#2B2D3B',
  track: '#3A3D52',
  text: '#F3F4FA',
  textMuted: '#9DA2B6',

  accent: '#A5A9FF',
  accentPressed: '#8D92F2',
  onAccent: '#12141F',
  accentSurface: '#272A55',
  accentSurfacePressed: '#32366C',

  recording: '#FF9C98',
  recordingSolid: '#CF202D',
  recordingSolidPressed: '#A81621',
  recordingSurface: '#46161B',
  recordingSurfacePressed: '#5A1D23',

  warning: '#FFBE85',
  warningSurface: '#3D2510',
  success: '#5CEBA8',

  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
}

export const COLOR_SCHEMES = { light: lightColors, dark: darkColors }
export type ColorSchemeName = keyof typeof COLOR_SCHEMES

/** Colors that are the same in both schemes, for content over pictures. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  picture: '#08080E',
  pictureOutline: 'rgba(255, 255, 255, 0.1)',
  pictureBadge: 'rgba(8, 8, 14, 0.72)',
}

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
}

export const SCREEN_MARGIN = 16
export const RADII = { button: 10, thumbnail: 12, card: 16, sheet: 22 }
export const BUTTON_HEIGHT = 50
export const MIN_TARGET_SIZE = 44
export const DISABLED_OPACITY = 0.4
export const PRESSED_OPACITY = 0.6

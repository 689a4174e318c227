import { useWindowDimensions } from 'react-native'

const LARGE_FONT_SCALE = 1.2

/** True if decoration should give its space to the text, and rows should stack. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE
}

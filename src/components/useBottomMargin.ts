import { useSafeAreaInsets } from 'react-native-safe-area-context'

const MIN_BOTTOM_MARGIN = 12

/** Returns the distance from the screen's bottom edge to the lowest control. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN)
}

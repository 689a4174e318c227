import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/**
 * Returns a shared value that reports each change on the JS
 * thread, where frames are recorded. `onChange` must keep its identity.
 */
export function useAnimatedNumber(
  onChange: (value: number, previousValue: number) => void,
  initialValue = 0
): SharedValue<number> {
  const sharedValue = useSharedValue(initialValue)
  useAnimatedReaction(
    () => sharedValue.get(),
    (value, previousValue) => {
      if (previousValue !== null && value !== previousValue) {
        scheduleOnRN(onChange, value, previousValue)
      }
    }
  )
  return sharedValue
}

import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'

import type { HapticEffect, Haptics } from '../system'

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  strike: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
}

export const haptics: Haptics = {
  playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]),
}

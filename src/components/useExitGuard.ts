import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native'
import { useState } from 'react'

export interface ExitGuard {
  /** True while a back action waits for the user's confirmation. */
  isExitPending: boolean
  confirmExit: () => void
  cancelExit: () => void
}

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/**
 * While `isActive`, holds back `goBack`, Android's back action and the iOS
 * swipe until `confirmExit`. Other navigation actions pass.
 */
export function useExitGuard(isActive: boolean): ExitGuard {
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState<NavigationAction>()

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setPendingAction(action)
    } else {
      navigation.dispatch(action)
    }
  })

  return {
    isExitPending: isActive && pendingAction !== undefined,
    confirmExit: () => {
      setPendingAction(undefined)
      if (pendingAction) navigation.dispatch(pendingAction)
    },
    cancelExit: () => setPendingAction(undefined),
  }
}

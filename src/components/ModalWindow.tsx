import { createContext, type ReactNode, use } from 'react'
import { Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { useIsScreenFocused } from './useIsScreenFocused'

const IsInModalWindowContext = createContext(false)

interface ModalWindowProps {
  /** Called by the system's back action. */
  onClose: () => void
  children: ReactNode
}

/**
 * A transparent native modal. iOS refuses to present a modal while another is
 * being dismissed, so a flow from one dialog to the next wraps them all in one
 * `ModalWindow`, which nested ones reuse, and dismissal is not animated.
 *
 * It hides while another screen, such as a shared file's import, covers its own.
 */
export function ModalWindow({
  onClose,
  children,
}: ModalWindowProps): ReactNode {
  const isFocused = useIsScreenFocused()
  if (use(IsInModalWindowContext)) return children
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <IsInModalWindowContext value>
        {/* On Android a modal is a separate window with its own gesture root. */}
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </IsInModalWindowContext>
    </Modal>
  )
}

import { createContext, type ReactNode, use } from 'react'
import { Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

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
 */
export function ModalWindow({
  onClose,
  children,
}: ModalWindowProps): ReactNode {
  if (use(IsInModalWindowContext)) return children
  return (
    <Modal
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

import type { ReactElement, ReactNode } from 'react'
import { Modal, Pressable, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { useColors } from './useColors'

interface ModalBackdropProps {
  /** Called by the system's back action. */
  onClose: () => void
  /** Called by a tap outside `children`. */
  onBackdropPress?: () => void
  children: ReactNode
}

export function ModalBackdrop({
  onClose,
  onBackdropPress,
  children,
}: ModalBackdropProps): ReactElement {
  const colors = useColors()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window with its own gesture root. */}
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onBackdropPress}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  )
}

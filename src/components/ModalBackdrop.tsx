import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { ModalWindow } from './ModalWindow'
import { useColors } from './useColors'

const FADE_DURATION_MS = 140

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
    <ModalWindow onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Animated.View>
    </ModalWindow>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
})

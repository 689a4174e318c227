import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ModalBackdrop } from './ModalBackdrop'
import { RADII, SCREEN_MARGIN } from './theme'
import { ThemedText } from './ThemedText'
import { useColors } from './useColors'

interface DialogProps {
  title: string
  message?: string
  /** Called by the system's back action. */
  onClose: () => void
  /** Buttons that stay below the scrolling content; give each `dialogStyles.action`. */
  actions: ReactNode
  children?: ReactNode
}

/** A modal dialog above the keyboard, open while it is mounted. */
export function Dialog({
  title,
  message,
  onClose,
  actions,
  children,
}: DialogProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  return (
    <ModalBackdrop onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            {
              marginTop: insets.top,
              marginBottom: insets.bottom,
              backgroundColor: colors.elevated,
              borderColor: colors.border,
            },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <ThemedText role="heading" variant="title" numberOfLines={3}>
              {title}
            </ThemedText>
            {message !== undefined && (
              <ThemedText color="textMuted">{message}</ThemedText>
            )}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </ModalBackdrop>
  )
}

export const dialogStyles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: 8 },
})

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    justifyContent: 'center',
  },
  dialog: { flexShrink: 1, borderRadius: RADII.sheet, borderWidth: 1 },
  content: { padding: 20, paddingBottom: 4, gap: 10 },
  actions: {
    padding: 20,
    paddingTop: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
})

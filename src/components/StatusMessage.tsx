import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { ThemedText } from './ThemedText'
import { useAnnouncement } from './useAnnouncement'
import { useColors } from './useColors'
import { useIsTextLarge } from './useIsTextLarge'

interface StatusMessageProps {
  icon: IconName
  title: string
  message: string
  tone?: 'accent' | 'warning'
  /** Smaller, for a sheet. */
  isCompact?: boolean
  children?: ReactNode
}

/** An empty or blocking state, centered in its space. A warning announces itself. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'accent',
  isCompact = false,
  children,
}: StatusMessageProps): ReactElement {
  const colors = useColors()
  const isTextLarge = useIsTextLarge()
  useAnnouncement(tone === 'warning' ? `${title}. ${message}` : null)
  return (
    <View
      style={[
        styles.message,
        (isCompact || isTextLarge) && styles.compactMessage,
      ]}
    >
      {!isTextLarge && (
        <View
          style={[
            styles.badge,
            isCompact && styles.compactBadge,
            { backgroundColor: colors[`${tone}Surface`] },
          ]}
        >
          <Icon name={icon} size={isCompact ? 24 : 32} color={tone} />
        </View>
      )}
      <ThemedText
        role="heading"
        variant={isCompact ? 'headline' : 'title'}
        isCentered
      >
        {title}
      </ThemedText>
      <ThemedText color="textMuted" isCentered>
        {message}
      </ThemedText>
      {children}
    </View>
  )
}

/** A `StatusMessage` that fills a screen and scrolls when text is large. */
export function ScrollingStatusMessage(
  props: StatusMessageProps
): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.scrollContent}
    >
      <StatusMessage {...props} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  message: {
    flexGrow: 1,
    paddingHorizontal: 36,
    paddingVertical: 20,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compactMessage: { paddingHorizontal: 24, paddingVertical: 12, gap: 6 },
  compactBadge: { width: 52, height: 52, marginBottom: 4 },
  badge: {
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
})

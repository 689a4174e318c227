import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { MIN_TARGET_SIZE, RADII } from './theme'
import { ThemedText } from './ThemedText'
import { useAnnouncement } from './useAnnouncement'
import { useColors } from './useColors'

interface NoticeProps {
  icon: IconName
  message: string
  tone?: 'accent' | 'warning'
  onDismiss?: () => void
}

/** An inline message that does not block the screen. It announces itself. */
export function Notice({
  icon,
  message,
  tone = 'accent',
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  useAnnouncement(message)
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <ThemedText variant="caption" style={styles.message}>
        {message}
      </ThemedText>
      {onDismiss && (
        <IconButton
          icon="x"
          size={18}
          label={t('dismiss')}
          color={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 14,
    borderRadius: RADII.thumbnail,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flex: 1, padding: 10 },
})

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/Icon'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import type { ViewerSession } from '@/features/viewer/useViewerSession'

/** Names the gestures under a finished sculpture, until one is used. */
export function OrbitHint({
  playback,
  camera,
}: Pick<ViewerSession, 'playback' | 'camera'>): ReactElement | null {
  const { t } = useTranslation('viewer')
  const isFinished = useStore(playback, ({ status }) => status === 'ended')
  const isUserControlled = useStore(camera, (state) => state.isUserControlled)
  if (!isFinished || isUserControlled) return null

  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="rotate-3d" size={16} color="textMuted" />
      <ThemedText variant="caption" color="textMuted" style={styles.text}>
        {t('camera.hint')}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
})

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Notice } from '@/components/Notice'
import { SCREEN_MARGIN } from '@/components/theme'
import type { ViewerSession } from '@/features/viewer/useViewerSession'
import { getVisualization } from '@/rendering'

interface ViewerNoticeProps {
  session: ViewerSession
  speakerCount: number
}

/** Shows the most urgent message that has not been dismissed, if any. */
export function ViewerNotice({
  session: { playback, viewState, hasSaveFailed, hasLayerFailed },
  speakerCount,
}: ViewerNoticeProps): ReactElement | null {
  const { t } = useTranslation(['viewer', 'scene'])
  const hasPlaybackFailed = useStore(playback, (state) => state.hasFailed)
  const [dismissedMessages, setDismissedMessages] = useState<string[]>([])
  const { speakerLimit = Infinity } = getVisualization(viewState.visualization)

  const limitMessage =
    speakerCount > speakerLimit &&
    t('notices.speakerLimit', {
      visualization: t(`scene:visualizations.${viewState.visualization}`),
      speakerLimit,
      speakerCount,
    })
  const message = [
    hasPlaybackFailed && t('notices.playbackFailed'),
    hasSaveFailed && t('notices.saveFailed'),
    hasLayerFailed && t('notices.layerFailed'),
    limitMessage,
  ].find((text) => text && !dismissedMessages.includes(text))
  if (!message) return null

  const isWarning = message !== limitMessage
  return (
    <View style={styles.notice}>
      <Notice
        icon={isWarning ? 'triangle-alert' : 'users-round'}
        tone={isWarning ? 'warning' : 'accent'}
        message={message}
        onDismiss={() => setDismissedMessages([...dismissedMessages, message])}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { marginTop: 4, marginHorizontal: SCREEN_MARGIN },
})

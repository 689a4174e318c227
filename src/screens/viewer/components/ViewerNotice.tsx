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

/** Shows a failure while it lasts, or else the visualization's speaker limit. */
export function ViewerNotice({
  session: { playback, viewState, hasSaveFailed, hasLayerFailed },
  speakerCount,
}: ViewerNoticeProps): ReactElement | null {
  const { t } = useTranslation(['viewer', 'scene'])
  const hasPlaybackFailed = useStore(playback, (state) => state.hasFailed)
  const [isLimitDismissed, setIsLimitDismissed] = useState(false)
  const { speakerLimit = Infinity } = getVisualization(viewState.visualization)

  const failureMessage =
    (hasPlaybackFailed && t('notices.playbackFailed')) ||
    (hasSaveFailed && t('notices.saveFailed')) ||
    (hasLayerFailed && t('notices.layerFailed'))
  if (failureMessage) {
    return (
      <View style={styles.notice}>
        <Notice icon="triangle-alert" tone="warning" message={failureMessage} />
      </View>
    )
  }

  if (speakerCount <= speakerLimit || isLimitDismissed) return null
  return (
    <View style={styles.notice}>
      <Notice
        icon="users-round"
        message={t('notices.speakerLimit', {
          visualization: t(`scene:visualizations.${viewState.visualization}`),
          speakerLimit,
          speakerCount,
        })}
        onDismiss={() => setIsLimitDismissed(true)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { marginTop: 4, marginHorizontal: SCREEN_MARGIN },
})

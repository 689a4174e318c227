import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ThemedText } from '@/components/ThemedText'
import { useAnnouncement } from '@/components/useAnnouncement'
import {
  createVideoMedia,
  type StoredVideo,
} from '@/features/export/storedVideos'
import type { ExportSession } from '@/features/export/useExportSession'
import { getVideoDurationMs } from '@/features/export/videoFormat'
import { formatByteCount } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

import { formatLength, formatVideoSize } from '../exportTexts'
import { DeliveryActions } from './DeliveryActions'
import { EditorLayout } from './EditorLayout'
import { VideoPreview } from './VideoPreview'

interface FinishedVideoProps {
  session: ExportSession
  video: StoredVideo
  onEdit: () => void
  onBack: () => void
}

export function FinishedVideo({
  session,
  video,
  onEdit,
  onBack,
}: FinishedVideoProps): ReactElement {
  const { t } = useTranslation('export')
  const services = useServices()
  const { localization } = services
  const { options } = session
  useAnnouncement(t('done.title'))
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={onBack}>
        <Button
          label={t('done.edit')}
          icon="sliders-horizontal"
          variant="plain"
          isCompact
          onPress={onEdit}
        />
      </ScreenHeader>
      <EditorLayout preview={<VideoPreview session={session} />}>
        <View style={styles.status}>
          <View style={styles.title}>
            <Icon name="circle-check" color="success" />
            <ThemedText role="heading" variant="title" style={styles.titleText}>
              {t('done.title')}
            </ThemedText>
          </View>
          <ThemedText variant="caption" color="textMuted" isCentered>
            {t('done.summary', {
              duration: formatLength(getVideoDurationMs(options), localization),
              size: formatVideoSize(options),
              fps: options.fps,
              byteCount: formatByteCount(video.byteCount, localization),
            })}
          </ThemedText>
        </View>
      </EditorLayout>
      <ActionCard>
        <DeliveryActions media={createVideoMedia(services, video)} />
      </ActionCard>
    </Screen>
  )
}

const styles = StyleSheet.create({
  status: { paddingTop: 8, paddingBottom: 20, alignItems: 'center', gap: 4 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleText: { flexShrink: 1 },
})

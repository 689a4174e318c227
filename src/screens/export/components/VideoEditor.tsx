import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ThemedText } from '@/components/ThemedText'
import type { StoredVideo } from '@/features/export/storedVideos'
import type { ExportSession } from '@/features/export/useExportSession'
import { estimateByteCount } from '@/features/export/videoFormat'
import { formatByteCount } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

import { formatVideoSize } from '../exportTexts'
import { EditorLayout } from './EditorLayout'
import { LastVideoButton } from './LastVideoButton'
import {
  AngleRow,
  AspectControl,
  EndingRow,
  QualityControls,
  SubtitlesRow,
} from './OptionControls'
import { TrimEditor } from './TrimEditor'
import { VideoPreview } from './VideoPreview'

interface VideoEditorProps {
  session: ExportSession
  speakerColors: readonly string[]
  lastVideo: StoredVideo | undefined
  onRender: () => void
  onOpenStill: () => void
  onBack: () => void
}

export function VideoEditor({
  session,
  speakerColors,
  lastVideo,
  onRender,
  onOpenStill,
  onBack,
}: VideoEditorProps): ReactElement {
  const { t } = useTranslation('export')
  const { localization } = useServices()
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={onBack}>
        {lastVideo && <LastVideoButton video={lastVideo} />}
        <Button
          label={t('still.title')}
          icon="image"
          variant="plain"
          isCompact
          onPress={onOpenStill}
        />
      </ScreenHeader>
      <EditorLayout preview={<VideoPreview session={session} />}>
        <TrimEditor session={session} speakerColors={speakerColors} />
        <AspectControl session={session} />
        <QualityControls session={session} />
        <Card>
          <SubtitlesRow session={session} />
          <EndingRow session={session} />
          <AngleRow session={session} />
        </Card>
      </EditorLayout>
      <ActionCard>
        <Button label={t('render')} onPress={onRender} />
        <ThemedText variant="caption" color="textMuted" isCentered isTabular>
          {t('estimate', {
            size: formatVideoSize(session.options),
            byteCount: formatByteCount(
              estimateByteCount(session.options),
              localization
            ),
          })}
        </ThemedText>
      </ActionCard>
    </Screen>
  )
}

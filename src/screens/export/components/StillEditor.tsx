import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { ActionCard } from '@/components/ActionCard'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { exportStill, getStillSize } from '@/features/export/exportStill'
import {
  createStillFrameSource,
  createTrimFrameSource,
} from '@/features/export/trimPlayback'
import type { ExportSession } from '@/features/export/useExportSession'
import { useServices } from '@/services/ServicesContext'

import { Transport } from '../../viewer/components/Transport'
import { useBackAction } from '../useBackAction'
import { DeliveryActions } from './DeliveryActions'
import { EditorLayout } from './EditorLayout'
import { FramePreview } from './FramePreview'
import { AngleRow, AspectControl } from './OptionControls'

const STILL_KINDS = ['frame', 'sculpture'] as const

interface StillEditorProps {
  session: ExportSession
  speakerColors: readonly string[]
  onClose: () => void
}

/** A still has no subtitles, and can show any frame regardless of the trim. */
export function StillEditor({
  session,
  speakerColors,
  onClose,
}: StillEditorProps): ReactElement {
  const { t } = useTranslation('export')
  const services = useServices()
  useBackAction(onClose)
  const { sound, playback } = session
  const { aspect, angle } = session.options
  const composition = {
    ...session.composition,
    subtitles: null,
    endingStartMs: null,
  }
  const { durationMs, objects } = session.composition.scene
  const size = getStillSize(aspect)
  const [stillKind, setStillKind] =
    useState<(typeof STILL_KINDS)[number]>('frame')
  const pausedMs = useStore(playback, ({ status, positionMs }) =>
    status === 'playing' || status === 'scrubbing' ? null : positionMs
  )
  const frameSource = useMemo(
    () =>
      stillKind === 'sculpture'
        ? createStillFrameSource(durationMs, angle)
        : createTrimFrameSource(
            playback,
            { startMs: 0, endMs: Infinity },
            angle
          ),
    [stillKind, durationMs, angle, playback]
  )

  function prepareFile(): ReturnType<typeof exportStill> {
    playback.getState().pause()
    const { timeMs } = frameSource.readFrame(session.composition.scene)
    return exportStill(services, sound, composition, timeMs, size)
  }

  return (
    <Screen>
      <ScreenHeader title={t('still.title')} onBack={onClose} />
      <EditorLayout
        preview={
          <FramePreview
            composition={composition}
            aspect={aspect}
            frameSource={frameSource}
          />
        }
      >
        {stillKind === 'frame' && (
          <View style={styles.transport}>
            <Transport
              analysis={objects[0].sound}
              playback={playback}
              speakerColors={speakerColors}
            />
          </View>
        )}
        <SegmentedControl
          label={t('still.subject')}
          options={STILL_KINDS.map((value) => ({
            value,
            label: t(`still.${value}`),
          }))}
          value={stillKind}
          onChange={(value) => {
            playback.getState().pause()
            setStillKind(value)
          }}
        />
        <AspectControl session={session} />
        {session.userAngle && (
          <Card>
            <AngleRow session={session} />
          </Card>
        )}
      </EditorLayout>
      <ActionCard>
        <DeliveryActions
          media={{ type: 'photo', prepareFile }}
          contentKey={JSON.stringify([stillKind, aspect, angle, pausedMs])}
        />
        <ThemedText variant="caption" color="textMuted" isCentered>
          {t('still.summary', { size: t('size', { ...size }) })}
        </ThemedText>
      </ActionCard>
    </Screen>
  )
}

const styles = StyleSheet.create({
  transport: { marginHorizontal: -SCREEN_MARGIN, paddingVertical: 4 },
})

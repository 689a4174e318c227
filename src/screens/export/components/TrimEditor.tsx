import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ThemedText } from '@/components/ThemedText'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { moveTrimEdge, type TrimEdge } from '@/features/export/trim'
import { showFrame } from '@/features/export/trimPlayback'
import type { ExportSession } from '@/features/export/useExportSession'
import { getTrim, getVideoDurationMs } from '@/features/export/videoFormat'
import { useServices } from '@/services/ServicesContext'

import { formatLength } from '../exportTexts'
import { TrimBar } from './TrimBar'
import { TrimStepper } from './TrimStepper'

const TRIM_EDGES = ['startMs', 'endMs'] as const

interface TrimEditorProps {
  session: ExportSession
  speakerColors: readonly string[]
}

export function TrimEditor({
  session: { composition, options, playback, changeOptions },
  speakerColors,
}: TrimEditorProps): ReactElement {
  const { t } = useTranslation('export')
  const { localization } = useServices()
  const isStacked = useIsTextLarge()
  const { durationMs, objects } = composition.scene
  const trim = getTrim(options)

  function moveEdge(edge: TrimEdge, timeMs: number): void {
    const moved = moveTrimEdge(trim, edge, timeMs, durationMs)
    changeOptions({ trimStartMs: moved.startMs, trimEndMs: moved.endMs })
    showFrame(playback, moved[edge])
  }

  function renderStepper(edge: TrimEdge): ReactElement {
    return (
      <TrimStepper
        edge={edge}
        timeMs={trim[edge]}
        durationMs={durationMs}
        onChange={(timeMs) => moveEdge(edge, timeMs)}
      />
    )
  }

  const lengthText = (
    <ThemedText variant="caption" color="textMuted" isTabular>
      {formatLength(getVideoDurationMs(options), localization)}
    </ThemedText>
  )

  return (
    <View>
      <TrimBar
        analysis={objects[0].sound}
        durationMs={durationMs}
        speakerColors={speakerColors}
        playback={playback}
        trim={trim}
        onMoveEdge={moveEdge}
      />
      {isStacked ? (
        <>
          {TRIM_EDGES.map((edge) => (
            <View key={edge} style={styles.row}>
              <ThemedText aria-hidden>{t(`trim.${edge}.label`)}</ThemedText>
              {renderStepper(edge)}
            </View>
          ))}
          <View accessible style={styles.row}>
            <ThemedText>{t('trim.length')}</ThemedText>
            {lengthText}
          </View>
        </>
      ) : (
        <View style={[styles.row, styles.times]}>
          {renderStepper('startMs')}
          {lengthText}
          {renderStepper('endMs')}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  times: { marginHorizontal: -8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ThemedText } from '@/components/ThemedText'
import { moveTrimEdge, type TrimEdge } from '@/features/export/trim'
import { showFrame } from '@/features/export/trimPlayback'
import type { ExportSession } from '@/features/export/useExportSession'
import { getTrim, getVideoDurationMs } from '@/features/export/videoFormat'
import { useServices } from '@/services/ServicesContext'

import { formatLength } from '../exportTexts'
import { TrimBar } from './TrimBar'
import { TrimStepper } from './TrimStepper'

interface TrimEditorProps {
  session: ExportSession
  speakerColors: readonly string[]
}

export function TrimEditor({
  session: { composition, options, playback, changeOptions },
  speakerColors,
}: TrimEditorProps): ReactElement {
  const { localization } = useServices()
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
      <View style={styles.times}>
        {renderStepper('startMs')}
        <ThemedText variant="caption" color="textMuted" isTabular>
          {formatLength(getVideoDurationMs(options), localization)}
        </ThemedText>
        {renderStepper('endMs')}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  times: {
    marginHorizontal: -8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})

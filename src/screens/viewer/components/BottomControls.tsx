import { type ReactElement, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useBottomMargin } from '@/components/useBottomMargin'
import type { SoundAnalysis } from '@/domain/sound'
import { darkenForPaper } from '@/features/viewer/readableColors'
import type { ViewerSession } from '@/features/viewer/useViewerSession'
import { PALETTES } from '@/rendering'

import { EdgeFade } from './EdgeFade'
import { FadingView } from './FadingView'
import { LiveCaption } from './LiveCaption'
import { OrbitHint } from './OrbitHint'
import { Toolbar, type ToolName } from './Toolbar'
import { Transport } from './Transport'

interface BottomControlsProps {
  session: ViewerSession
  analysis: SoundAnalysis
  isVisible: boolean
  /** The caption stays when the controls fade during playback. */
  isCaptionVisible: boolean
  onSelectTool: (name: ToolName) => void
  /** Reports the height without the caption, which changes with each line. */
  onHeightChange: (height: number) => void
}

export function BottomControls({
  session: { scene, viewState, playback, camera },
  analysis,
  isVisible,
  isCaptionVisible,
  onSelectTool,
  onHeightChange,
}: BottomControlsProps): ReactElement {
  const paddingBottom = useBottomMargin()
  const { hasPaperBackground, backgroundColor } = scene
  const speakerColors = useMemo(
    () =>
      PALETTES[viewState.paletteIndex].speakerColors.map((color) =>
        hasPaperBackground ? darkenForPaper(color, backgroundColor) : color
      ),
    [viewState.paletteIndex, hasPaperBackground, backgroundColor]
  )
  const soundProps = { analysis, playback, speakerColors }

  return (
    <View style={styles.container}>
      <FadingView isVisible={isVisible} style={StyleSheet.absoluteFill}>
        <EdgeFade edge="bottom" color={backgroundColor} style={styles.fade} />
      </FadingView>
      {isCaptionVisible && <OrbitHint playback={playback} camera={camera} />}
      {isCaptionVisible && (
        <LiveCaption {...soundProps} backgroundColor={backgroundColor} />
      )}
      <FadingView
        isVisible={isVisible}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.controls, { paddingBottom }]}
      >
        <Transport {...soundProps} />
        <Toolbar
          hasLayer={viewState.layerSoundId !== null}
          onSelect={onSelectTool}
        />
      </FadingView>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 280,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  fade: { top: 0 },
  controls: { paddingTop: 12, gap: 14 },
})

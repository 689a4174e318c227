import { type ReactElement, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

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

/** How far the caption moves into the space of the hidden controls. */
export const CAPTION_DROP = 96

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
  const captionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isVisible ? 0 : CAPTION_DROP) }],
  }))

  return (
    <View style={styles.container}>
      <FadingView isVisible={isVisible} style={StyleSheet.absoluteFill}>
        <EdgeFade edge="bottom" color={backgroundColor} style={styles.fade} />
      </FadingView>
      {isCaptionVisible && (
        <Animated.View style={[styles.caption, captionStyle]}>
          <OrbitHint playback={playback} camera={camera} />
          <LiveCaption {...soundProps} backgroundColor={backgroundColor} />
        </Animated.View>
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
    pointerEvents: 'box-none',
  },
  fade: { top: -44 },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    pointerEvents: 'none',
  },
  controls: { paddingTop: 12, gap: 14 },
})

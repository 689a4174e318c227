import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import { Waveform } from '@/components/Waveform'
import type { SoundAnalysis } from '@/domain/sound'
import type { PlaybackStore } from '@/features/playback/playbackStore'
import { formatTime } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

const WAVEFORM_HEIGHT = 30
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
/** A screen reader crosses the sound in this many steps, each at least 1 s. */
const ACCESSIBILITY_STEP_COUNT = 20

export interface ScrubberProps {
  analysis: SoundAnalysis
  playback: PlaybackStore
  speakerColors: readonly string[]
}

export function Scrubber({
  analysis,
  playback,
  speakerColors,
}: ScrubberProps): ReactElement {
  const { t } = useTranslation('viewer')
  const { haptics } = useServices()
  const colors = useColors()
  const [width, setWidth] = useState(0)
  const { scrub, endScrub, seek, readClockMs } = playback.getState()
  const durationMs = useStore(playback, (state) => state.durationMs)
  const isScrubbing = useStore(playback, ({ status }) => status === 'scrubbing')
  const elapsedText = useStore(playback, ({ positionMs }) =>
    formatTime(positionMs)
  )
  const durationText = formatTime(durationMs)

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId('scrubber')
    .minDistance(0)
    .onBegin(({ x }) => {
      haptics.playEffect('selection')
      scrub((x / width) * durationMs)
    })
    .onUpdate(({ x }) => scrub((x / width) * durationMs))
    .onFinalize(endScrub)

  function stepPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = Math.max(durationMs / ACCESSIBILITY_STEP_COUNT, 1000)
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1
    seek(readClockMs() + direction * stepMs)
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('position')}
        aria-valuetext={t('positionValue', { elapsedText, durationText })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPosition}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <View style={styles.waveform}>
          {width > 0 && durationMs > 0 && (
            <PlayedWaveform
              analysis={analysis}
              playback={playback}
              speakerColors={speakerColors}
              width={width}
              cursorColor={isScrubbing ? colors.text : undefined}
            />
          )}
        </View>
        <View style={styles.times}>
          <ThemedText variant="caption" weight="medium" isTabular>
            {elapsedText}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted" isTabular>
            {durationText}
          </ThemedText>
        </View>
      </View>
    </GestureDetector>
  )
}

/** Renders only when the playhead moves by a whole point. */
function PlayedWaveform({
  analysis,
  playback,
  speakerColors,
  width,
  cursorColor,
}: ScrubberProps & { width: number; cursorColor?: string }): ReactElement {
  const durationMs = useStore(playback, (state) => state.durationMs)
  const playheadX = useStore(playback, ({ positionMs }) =>
    Math.round((positionMs / durationMs) * width)
  )
  return (
    <>
      <Waveform
        analysis={analysis}
        durationMs={durationMs}
        highlight={{ startMs: 0, endMs: (playheadX / width) * durationMs }}
        colors={speakerColors}
        width={width}
        height={WAVEFORM_HEIGHT}
      />
      <View
        style={[
          styles.cursor,
          { left: playheadX, backgroundColor: cursorColor },
        ]}
      />
    </>
  )
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, gap: 4 },
  waveform: { height: WAVEFORM_HEIGHT },
  cursor: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
})

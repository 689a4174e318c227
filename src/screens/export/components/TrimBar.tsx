import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import { MIN_TARGET_SIZE } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { Waveform } from '@/components/Waveform'
import type { SoundAnalysis } from '@/domain/sound'
import type { TimeRange } from '@/domain/time'
import { findTrimEdge, type TrimEdge } from '@/features/export/trim'
import { showFrame } from '@/features/export/trimPlayback'
import type { PlaybackStore } from '@/features/playback/playbackStore'
import { clamp } from '@/rendering/math'
import { useServices } from '@/services/ServicesContext'

const HANDLE_WIDTH = 12
const BAR_HEIGHT = 48
const WAVEFORM_HEIGHT = 32
/** A drag that goes this far vertically first scrolls the form instead. */
const SCROLL_OFFSET = 12

interface TrimBarProps {
  analysis: SoundAnalysis
  durationMs: number
  speakerColors: readonly string[]
  playback: PlaybackStore
  trim: TimeRange
  onMoveEdge: (edge: TrimEdge, timeMs: number) => void
}

/**
 * The waveform with two handles; a drag between them moves the playhead.
 * Screen readers adjust the trim through `TrimStepper`.
 */
export function TrimBar({
  analysis,
  durationMs,
  speakerColors,
  playback,
  trim,
  onMoveEdge,
}: TrimBarProps): ReactElement {
  const { haptics } = useServices()
  const colors = useColors()
  const [width, setWidth] = useState(0)
  /** `offsetMs` leads from the finger to the edge that it holds. */
  const [drag, setDrag] = useState<{ edge: TrimEdge; offsetMs: number } | null>(
    null
  )
  const trackWidth = width - 2 * HANDLE_WIDTH
  const msPerPoint = durationMs / trackWidth

  function getTimeMs(x: number): number {
    return (x - HANDLE_WIDTH) * msPerPoint
  }

  function movePlayhead(x: number): void {
    showFrame(playback, clamp(getTimeMs(x), trim.startMs, trim.endMs))
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId('trim')
    .activeOffsetX([-1, 1])
    .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
    .onBegin(({ x }) => {
      const edge = findTrimEdge(
        trim,
        getTimeMs(x),
        (MIN_TARGET_SIZE / 2) * msPerPoint
      )
      setDrag(edge && { edge, offsetMs: trim[edge] - getTimeMs(x) })
      if (edge) showFrame(playback, trim[edge])
      else movePlayhead(x)
    })
    .onStart(() => haptics.playEffect('selection'))
    .onUpdate(({ x }) => {
      if (drag) onMoveEdge(drag.edge, getTimeMs(x) + drag.offsetMs)
      else movePlayhead(x)
    })
    .onFinalize(() => setDrag(null))

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        testID="trim-bar"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.bar}
      >
        {trackWidth > 0 && (
          <>
            <Waveform
              analysis={analysis}
              durationMs={durationMs}
              highlight={trim}
              colors={speakerColors}
              width={trackWidth}
              height={WAVEFORM_HEIGHT}
            />
            <Playhead playback={playback} trim={trim} msPerPoint={msPerPoint} />
            <View
              style={[
                styles.selection,
                {
                  left: trim.startMs / msPerPoint,
                  width:
                    (trim.endMs - trim.startMs) / msPerPoint + 2 * HANDLE_WIDTH,
                },
              ]}
            >
              <View
                style={[
                  StyleSheet.absoluteFill,
                  styles.outline,
                  { borderColor: colors.text },
                ]}
              />
              {['start', 'end'].map((key) => (
                <View
                  key={key}
                  style={[styles.handle, { backgroundColor: colors.text }]}
                >
                  <View
                    style={[styles.grip, { backgroundColor: colors.track }]}
                  />
                </View>
              ))}
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  )
}

/** Renders only when the position moves by a whole point. */
function Playhead({
  playback,
  trim,
  msPerPoint,
}: Pick<TrimBarProps, 'playback' | 'trim'> & {
  msPerPoint: number
}): ReactElement | null {
  const colors = useColors()
  const x = useStore(playback, ({ positionMs }) =>
    positionMs > trim.startMs && positionMs < trim.endMs
      ? Math.round(positionMs / msPerPoint)
      : null
  )
  if (x === null) return null
  return (
    <View
      style={[
        styles.playhead,
        { left: HANDLE_WIDTH + x - 1, backgroundColor: colors.text },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    paddingHorizontal: HANDLE_WIDTH,
    justifyContent: 'center',
  },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 8,
    overflow: 'hidden',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  outline: { borderTopWidth: 2, borderBottomWidth: 2 },
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 2, height: 16, borderRadius: 1 },
  playhead: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    width: 2,
    borderRadius: 1,
    pointerEvents: 'none',
  },
})

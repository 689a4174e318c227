import { memo, useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { TimeRange } from '@/domain/time'

import {
  createBarPaths,
  createWaveformBars,
  type WaveformAnalysis,
  type WaveformBar,
} from './waveformBars'

const BAR_PITCH = 4.5
const BAR_WIDTH = 2.5

interface BarGraphProps {
  bars: WaveformBar[]
  /** Indexed by each bar's `colorIndex`. */
  colors: readonly string[]
  width: number
  height: number
}

export const BarGraph = memo(function BarGraph({
  bars,
  colors,
  width,
  height,
}: BarGraphProps): ReactElement {
  const paths = createBarPaths(bars, { width, height }, BAR_WIDTH)
  return (
    <Svg width={width} height={height}>
      {Array.from(paths, ([colorIndex, path]) => (
        <Path
          key={colorIndex}
          d={path}
          stroke={colors[colorIndex]}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  )
})

interface WaveformProps extends Omit<BarGraphProps, 'bars'> {
  analysis: WaveformAnalysis
  /** The time that `width` spans; a layer can make it exceed the sound. */
  durationMs: number
  /** Bars outside this range are dimmed. */
  highlight: TimeRange
}

/** The loudness of a sound as bars in its speakers' colors. */
export function Waveform({
  analysis,
  durationMs,
  highlight,
  colors,
  width,
  height,
}: WaveformProps): ReactElement {
  const bars = useMemo(
    () =>
      createWaveformBars(analysis, durationMs, Math.floor(width / BAR_PITCH)),
    [analysis, durationMs, width]
  )
  const graph = (
    <BarGraph bars={bars} colors={colors} width={width} height={height} />
  )
  const left = (highlight.startMs / durationMs) * width
  const right = (highlight.endMs / durationMs) * width

  return (
    <View style={[styles.root, { width, height }]}>
      <View style={styles.dimmed}>{graph}</View>
      <View style={[styles.highlight, { left, width: right - left }]}>
        <View style={{ marginLeft: -left, width }}>{graph}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { pointerEvents: 'none' },
  dimmed: { opacity: 0.34 },
  highlight: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
})

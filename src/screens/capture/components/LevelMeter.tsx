import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'

const BAR_COUNT = 52
const BAR_PITCH = 6.7
const BAR_WIDTH = 3
const METER_WIDTH = BAR_COUNT * BAR_PITCH
const METER_HEIGHT = 124

interface LevelMeterProps {
  /** In [0, 1], newest last. */
  levels: number[]
  color: string
}

function createBarsPath(levels: number[]): string {
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const level = levels[levels.length - BAR_COUNT + index] ?? 0
    const barHeight = Math.max(0.1, level * (METER_HEIGHT - BAR_WIDTH))
    const x = (index + 0.5) * BAR_PITCH
    return `M${x} ${(METER_HEIGHT - barHeight) / 2}v${barHeight}`
  }).join('')
}

export function LevelMeter({ levels, color }: LevelMeterProps): ReactElement {
  const { t } = useTranslation('capture')
  return (
    <View accessible role="img" aria-label={t('level')} style={styles.meter}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${METER_WIDTH} ${METER_HEIGHT}`}
      >
        <Defs>
          <LinearGradient
            id="age"
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={METER_WIDTH}
            y2={0}
          >
            <Stop offset={0} stopColor={color} stopOpacity={0.18} />
            <Stop offset={1} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Path
          d={createBarsPath(levels)}
          stroke="url(#age)"
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT, marginTop: '16%', flexShrink: 1 },
})

import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { SCREEN_MARGIN } from '@/components/theme'
import { BarGraph } from '@/components/Waveform'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import type { FrameFeatures } from '@/domain/frames'
import {
  ACOUSTIC_FEATURES,
  type Mapping,
  VISUAL_PROPERTIES,
} from '@/domain/viewState'
import { createSparklineLevels } from '@/features/viewer/sparkline'

import { PickerField } from './PickerField'

const SPARKLINE_BAR_PITCH = 4.5
const SPARKLINE_HEIGHT = 17
/** The screen width that the margins, pickers and icons of a row occupy. */
const FIXED_ROW_WIDTH = 314

interface MappingRowProps {
  mapping: Mapping
  frames: FrameFeatures
  color: string
  onChange: (mapping: Mapping) => void
  onRemove: () => void
}

export function MappingRow({
  mapping,
  frames,
  color,
  onChange,
  onRemove,
}: MappingRowProps): ReactElement {
  const { t } = useTranslation('viewer')
  const { width } = useWindowDimensions()
  const isTextLarge = useIsTextLarge()
  const barCount = Math.floor((width - FIXED_ROW_WIDTH) / SPARKLINE_BAR_PITCH)
  const bars = useMemo(
    () =>
      createSparklineLevels(frames, mapping.feature, barCount).map((level) => ({
        level,
        colorIndex: 0,
      })),
    [frames, mapping.feature, barCount]
  )
  const names = {
    feature: t(`mappings.features.${mapping.feature}`),
    property: t(`mappings.properties.${mapping.property}`),
  }

  return (
    <View style={[styles.row, isTextLarge && styles.wrapping]}>
      <View style={isTextLarge ? styles.ownLine : styles.feature}>
        <PickerField
          label={t('mappings.featureLabel', names)}
          options={ACOUSTIC_FEATURES}
          getOptionLabel={(feature) => t(`mappings.features.${feature}`)}
          value={mapping.feature}
          onChange={(feature) => onChange({ ...mapping, feature })}
        />
      </View>
      {!isTextLarge && (
        <BarGraph
          bars={bars}
          colors={[color]}
          width={barCount * SPARKLINE_BAR_PITCH}
          height={SPARKLINE_HEIGHT}
        />
      )}
      <View style={styles.arrow}>
        <Icon name="arrow-right" size={16} color="textMuted" />
      </View>
      <View style={styles.property}>
        <PickerField
          label={t('mappings.propertyLabel', names)}
          options={VISUAL_PROPERTIES}
          getOptionLabel={(property) => t(`mappings.properties.${property}`)}
          value={mapping.property}
          onChange={(property) => onChange({ ...mapping, property })}
        />
      </View>
      <IconButton
        icon="circle-minus"
        size={18}
        color="textMuted"
        label={t('mappings.remove', names)}
        onPress={onRemove}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wrapping: { flexWrap: 'wrap' },
  ownLine: { width: '100%' },
  feature: { flex: 3 },
  arrow: { paddingHorizontal: 10 },
  property: { flex: 2 },
})

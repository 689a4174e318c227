import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SegmentedControl } from '@/components/SegmentedControl'
import { Slider } from '@/components/Slider'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { SCENE_STYLES } from '@/domain/viewState'
import type { ViewStateEditor } from '@/features/viewer/viewStateStore'
import { formatDecimal } from '@/i18n/format'
import { type Palette, PALETTES } from '@/rendering'
import { useServices } from '@/services/ServicesContext'

import { OptionTile } from './OptionTile'
import { SceneSheet, type SheetProps } from './SceneSheet'

const EFFECT_NAMES = ['grain', 'bloom'] as const
const DISC_SIZE = 26
const DISC_OVERLAP = 11

export function LookSheet({
  editor: { viewState, updateViewState, previewViewState },
  ...sheetProps
}: SheetProps & { editor: ViewStateEditor }): ReactElement {
  const { t } = useTranslation(['viewer', 'scene'])
  const { localization } = useServices()
  const isTextLarge = useIsTextLarge()

  return (
    <SceneSheet {...sheetProps} title={t('tools.look')}>
      <View
        role="radiogroup"
        aria-label={t('look.palette')}
        style={styles.grid}
      >
        {PALETTES.map((palette, paletteIndex) => (
          <OptionTile
            key={palette.id}
            label={t(`scene:palettes.${palette.id}`)}
            isSelected={paletteIndex === viewState.paletteIndex}
            onSelect={() => updateViewState({ paletteIndex })}
            style={isTextLarge ? styles.wideTile : styles.tile}
          >
            <PaletteSwatch palette={palette} />
          </OptionTile>
        ))}
      </View>
      <SegmentedControl
        label={t('look.style')}
        options={SCENE_STYLES.map((value) => ({
          value,
          label: t(`look.styles.${value}`),
        }))}
        value={viewState.style}
        onChange={(style) => updateViewState({ style })}
      />
      <View>
        {EFFECT_NAMES.map((name) => (
          <Slider
            key={name}
            label={t(`look.${name}`)}
            value={viewState[name]}
            valueText={formatDecimal(viewState[name], 2, localization)}
            onChange={(value) => previewViewState({ [name]: value })}
          />
        ))}
      </View>
    </SceneSheet>
  )
}

function PaletteSwatch({ palette }: { palette: Palette }): ReactElement {
  const { background, speakerColors } = palette
  return (
    <View style={[styles.swatch, { backgroundColor: background }]}>
      {speakerColors.map((backgroundColor) => (
        <View
          key={backgroundColor}
          style={[styles.disc, { backgroundColor, borderColor: background }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: {
    paddingBottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: 12,
  },
  tile: { flexGrow: 1, flexBasis: '21%' },
  wideTile: { flexGrow: 1, flexBasis: '45%' },
  swatch: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginHorizontal: -DISC_OVERLAP / 2,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2,
  },
})

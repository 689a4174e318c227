import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'

import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import {
  VISUALIZATION_GROUPS,
  type VisualizationGroup,
  type VisualizationId,
} from '@/domain/viewState'

import { OptionTile } from './OptionTile'
import { SceneSheet, type SheetProps } from './SceneSheet'
import { GROUP_NAMES, VISUALIZATION_PICTURES } from './visualizationCatalog'

/** The partly visible tile shows that a row scrolls. */
const VISIBLE_TILE_COUNT = 3.3
const TILE_GAP = 8
/** Short screens get lower tiles, so that the third row shows. */
const MAX_TILE_HEIGHT_FRACTION = 0.117

interface PickerProps {
  visualization: VisualizationId
  onSelect: (visualization: VisualizationId) => void
}

export function PickerSheet({
  visualization,
  onSelect,
  ...sheetProps
}: PickerProps & SheetProps): ReactElement {
  const { t } = useTranslation('viewer')
  return (
    <SceneSheet
      {...sheetProps}
      title={t('picker.title')}
      subtitle={t(`picker.descriptions.${visualization}`)}
    >
      {GROUP_NAMES.map((group) => (
        <PickerRow
          key={group}
          group={group}
          visualization={visualization}
          onSelect={onSelect}
        />
      ))}
    </SceneSheet>
  )
}

function PickerRow({
  group,
  visualization,
  onSelect,
}: PickerProps & { group: VisualizationGroup }): ReactElement {
  const { t } = useTranslation(['viewer', 'scene'])
  const scrollRef = useRef<ScrollView>(null)
  const window = useWindowDimensions()
  const tilePitch = Math.floor(
    (window.width - SCREEN_MARGIN) / VISIBLE_TILE_COUNT
  )
  const width = tilePitch - TILE_GAP
  const height = Math.min(width, window.height * MAX_TILE_HEIGHT_FRACTION)
  const ids: readonly VisualizationId[] = VISUALIZATION_GROUPS[group]

  function revealSelection(): void {
    if (ids.indexOf(visualization) + 1 > VISIBLE_TILE_COUNT) {
      scrollRef.current?.scrollToEnd({ animated: false })
    }
  }

  return (
    <View style={styles.group}>
      <ThemedText
        role="heading"
        variant="caption"
        weight="semibold"
        color="textMuted"
      >
        {t(`picker.groups.${group}`)}
      </ThemedText>
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelection}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {ids.map((id) => (
          <OptionTile
            key={id}
            label={t(`scene:visualizations.${id}`)}
            hint={t(`picker.descriptions.${id}`)}
            isSelected={id === visualization}
            onSelect={() => onSelect(id)}
            style={{ width }}
          >
            <Image
              source={VISUALIZATION_PICTURES[id]}
              style={{ width, height }}
            />
          </OptionTile>
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { paddingTop: 2, gap: 6 },
  row: { marginHorizontal: -SCREEN_MARGIN },
  tiles: { paddingHorizontal: SCREEN_MARGIN, gap: TILE_GAP },
})

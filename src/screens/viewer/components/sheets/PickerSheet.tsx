import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native'

import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { VISUALIZATION_GROUPS, type VisualizationId } from '@/domain/viewState'

import { OptionTile } from './OptionTile'
import { SceneSheet, type SheetProps } from './SceneSheet'
import { GROUP_NAMES, VISUALIZATION_PICTURES } from './visualizationCatalog'

const COLUMN_COUNT = 3
const COLUMN_GAP = 8
const TILE_ASPECT_RATIO = 1.2

interface PickerSheetProps extends SheetProps {
  visualization: VisualizationId
  onSelect: (visualization: VisualizationId) => void
}

export function PickerSheet({
  visualization,
  onSelect,
  ...sheetProps
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation(['viewer', 'scene'])
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN
  const width = Math.floor(
    (gridWidth - (COLUMN_COUNT - 1) * COLUMN_GAP) / COLUMN_COUNT
  )

  return (
    <SceneSheet
      {...sheetProps}
      title={t('picker.title')}
      subtitle={t(`picker.descriptions.${visualization}`)}
    >
      {GROUP_NAMES.map((group) => (
        <View key={group} style={styles.group}>
          <ThemedText
            role="heading"
            variant="caption"
            weight="semibold"
            color="textMuted"
          >
            {t(`picker.groups.${group}`)}
          </ThemedText>
          <View role="radiogroup" style={styles.grid}>
            {VISUALIZATION_GROUPS[group].map((id) => (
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
                  style={{ width, height: width / TILE_ASPECT_RATIO }}
                />
              </OptionTile>
            ))}
          </View>
        </View>
      ))}
    </SceneSheet>
  )
}

const styles = StyleSheet.create({
  group: { paddingTop: 2, gap: 6 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: 10,
  },
})

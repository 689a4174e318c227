import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, Pressable, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { FIXED_COLORS, RADII, SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import type { LibraryItem } from '@/features/library/libraryStore'
import { formatTime } from '@/i18n/format'

import { ColorDots } from '../ColorDots'

const THUMBNAIL_SIZE = 52

interface LayerRowProps {
  item: LibraryItem
  layerColors: readonly string[]
  isSelected: boolean
  onSelect: () => void
}

/** A sound that can be layered, with the colors that it would play in. */
export function LayerRow({
  item,
  layerColors,
  isSelected,
  onSelect,
}: LayerRowProps): ReactElement {
  const { t } = useTranslation('viewer')
  const colors = useColors()
  const duration = formatTime(item.durationMs)
  const detail =
    item.source === 'example'
      ? t('layer.exampleDetail', { duration })
      : duration

  return (
    <Pressable
      role="radio"
      aria-label={item.title}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.row,
        isSelected && { backgroundColor: colors.surface },
        pressed && { backgroundColor: colors.surfacePressed },
      ]}
    >
      <View style={[styles.thumbnail, { borderColor: colors.border }]}>
        {item.thumbnailUri ? (
          <Image
            source={{ uri: item.thumbnailUri }}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="audio-lines" color="textMuted" />
        )}
      </View>
      <View style={styles.texts}>
        <ThemedText variant="label" numberOfLines={1}>
          {item.title}
        </ThemedText>
        <View style={styles.details}>
          <ColorDots
            colors={item.speakerColorIndexes.map((index) => layerColors[index])}
          />
          <ThemedText variant="caption" color="textMuted" isTabular>
            {detail}
          </ThemedText>
        </View>
      </View>
      <Icon
        name={isSelected ? 'circle-check' : 'circle-plus'}
        color={isSelected ? 'accent' : 'textMuted'}
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    padding: SCREEN_MARGIN / 2,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.button,
    borderWidth: 1,
    backgroundColor: FIXED_COLORS.picture,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 8 },
})

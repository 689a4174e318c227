import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'

import { PRESSED_OPACITY } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import type { LibraryItem } from '@/features/library/libraryStore'
import { formatTime } from '@/i18n/format'

import { TileCaption } from './TileCaption'
import { TileBadge, TilePicture } from './TilePicture'

interface ExampleTileProps {
  item: LibraryItem
  onOpen: (item: LibraryItem) => void
}

export function ExampleTile({ item, onOpen }: ExampleTileProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const duration = formatTime(item.durationMs)
  const voiceCount = t('common:voiceCount', {
    count: item.speakerColorIndexes.length,
  })
  return (
    <Pressable
      role="button"
      aria-label={[item.title, t('example'), duration, voiceCount].join(', ')}
      onPress={() => onOpen(item)}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <TilePicture uri={item.thumbnailUri}>
        <TileBadge text={t('example')} corner="topLeft" />
      </TilePicture>
      <ThemedText weight="medium" numberOfLines={2} style={styles.title}>
        {item.title}
      </ThemedText>
      <TileCaption item={item} text={duration} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  title: { fontSize: 14, lineHeight: 19 },
})

import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'

import { PRESSED_OPACITY } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import type { LibraryItem } from '@/features/library/libraryStore'
import { formatRecentDate, formatTime } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

import { TileCaption } from './TileCaption'
import { TileBadge, TilePicture } from './TilePicture'
import { TileStatus } from './TileStatus'

export interface TileActions {
  onOpen: (item: LibraryItem) => void
  onShowMenu: (item: LibraryItem) => void
}

interface SoundTileProps extends TileActions {
  item: LibraryItem
  width: number
}

export const SoundTile = memo(function SoundTile({
  item,
  width,
  onOpen,
  onShowMenu,
}: SoundTileProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const { haptics, localization } = useServices()
  const isTextLarge = useIsTextLarge()
  const isExample = item.source === 'example'
  const duration = formatTime(item.durationMs)
  const caption = isExample
    ? t('example')
    : formatRecentDate(item.createdAt, new Date(), localization)
  const statusText = {
    draft: t('processing'),
    processing: t('processing'),
    failed: t('failed'),
    ready: t('common:voiceCount', { count: item.speakerColorIndexes.length }),
  }[item.status]

  function showMenu(): void {
    haptics.playEffect('selection')
    onShowMenu(item)
  }

  return (
    <Pressable
      role="button"
      aria-label={[item.title, duration, caption, statusText].join(', ')}
      accessibilityActions={
        isExample ? [] : [{ name: 'longpress', label: t('moreActions') }]
      }
      onAccessibilityAction={showMenu}
      onPress={() => onOpen(item)}
      onLongPress={isExample ? undefined : showMenu}
      style={({ pressed }) => [
        styles.tile,
        { width },
        pressed && styles.pressed,
      ]}
    >
      <TilePicture uri={item.thumbnailUri}>
        <TileStatus item={item} />
        <TileBadge text={duration} corner="bottomRight" />
      </TilePicture>
      <ThemedText variant="label" numberOfLines={isTextLarge ? 2 : 1}>
        {item.title}
      </ThemedText>
      <TileCaption item={item} text={caption} />
    </Pressable>
  )
})

const styles = StyleSheet.create({
  tile: { gap: 1 },
  pressed: { opacity: PRESSED_OPACITY },
})

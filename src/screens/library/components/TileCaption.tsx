import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ThemedText } from '@/components/ThemedText'
import type { LibraryItem } from '@/features/library/libraryStore'
import { PALETTES } from '@/rendering/palettes'

interface TileCaptionProps {
  item: LibraryItem
  text: string
}

/** The line under a tile's title: `text`, then one dot per speaker. */
export function TileCaption({ item, text }: TileCaptionProps): ReactElement {
  const { speakerColors } = PALETTES[item.paletteIndex]
  return (
    <View style={styles.caption}>
      <ThemedText
        variant="caption"
        color="textMuted"
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </ThemedText>
      {item.speakerColorIndexes.map((colorIndex) => (
        <View
          key={colorIndex}
          style={[styles.dot, { backgroundColor: speakerColors[colorIndex] }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
})

import type { ReactElement } from 'react'
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native'

import { SCREEN_MARGIN } from '@/components/theme'
import type { LibraryItem } from '@/features/library/libraryStore'

import { SoundTile, type TileActions } from './SoundTile'

const COLUMN_COUNT = 2
const COLUMN_GAP = 12

interface SoundGridProps extends TileActions {
  items: LibraryItem[]
  header: ReactElement | null
  emptyState: ReactElement
  /** The height of whatever floats over the end of the grid. */
  bottomInset: number
}

export function SoundGrid({
  items,
  header,
  emptyState,
  bottomInset,
  ...tileActions
}: SoundGridProps): ReactElement {
  const { width } = useWindowDimensions()
  const tileWidth = (width - 2 * SCREEN_MARGIN - COLUMN_GAP) / COLUMN_COUNT
  return (
    <FlatList
      data={items}
      numColumns={COLUMN_COUNT}
      renderItem={({ item }) => (
        <SoundTile item={item} width={tileWidth} {...tileActions} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={styles.header}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 6, paddingHorizontal: SCREEN_MARGIN },
  header: { paddingBottom: 10 },
  row: { paddingBottom: 14, gap: COLUMN_GAP },
})

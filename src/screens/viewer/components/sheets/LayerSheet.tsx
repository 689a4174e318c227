import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { SCREEN_MARGIN } from '@/components/theme'
import { StatusMessage } from '@/components/StatusMessage'
import { useLibraryItems } from '@/features/library/libraryHooks'
import type { PlaybackStore } from '@/features/playback/playbackStore'
import type { ViewStateEditor } from '@/features/viewer/viewStateStore'
import { PALETTES } from '@/rendering'

import { LayerRow } from './LayerRow'
import { SceneSheet, type SheetProps } from './SceneSheet'

interface LayerSheetProps extends SheetProps {
  editor: ViewStateEditor
  soundId: string
  playback: PlaybackStore
}

export function LayerSheet({
  editor: { viewState, updateViewState },
  soundId,
  playback,
  ...sheetProps
}: LayerSheetProps): ReactElement {
  const { t } = useTranslation('viewer')
  const candidates = useLibraryItems().filter(
    ({ id, status }) => id !== soundId && status === 'ready'
  )
  const { layerSoundId, paletteIndex } = viewState

  function selectLayer(selectedId: string): void {
    updateViewState({ layerSoundId: selectedId })
    // This sheet has no transport, and a layer is chosen by listening.
    const { status, play } = playback.getState()
    if (status !== 'playing') play()
  }

  return (
    <SceneSheet
      {...sheetProps}
      title={t('tools.layer')}
      subtitle={t('layer.subtitle')}
      isContentScrollable
      footer={
        candidates.length > 0 && (
          <Button
            label={t('layer.remove')}
            icon="circle-minus"
            variant="neutral"
            isCompact
            isDisabled={layerSoundId === null}
            onPress={() => updateViewState({ layerSoundId: null })}
            style={styles.remove}
          />
        )
      }
    >
      <FlatList
        role="radiogroup"
        data={candidates}
        alwaysBounceVertical={false}
        indicatorStyle="white"
        style={styles.list}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <StatusMessage
            isCompact
            icon="layers"
            title={t('layer.emptyTitle')}
            message={t('layer.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <LayerRow
            item={item}
            layerColors={PALETTES[paletteIndex].layerColors}
            isSelected={item.id === layerSoundId}
            onSelect={() => selectLayer(item.id)}
          />
        )}
      />
    </SceneSheet>
  )
}

const styles = StyleSheet.create({
  list: { maxHeight: 300 },
  content: { paddingHorizontal: SCREEN_MARGIN / 2 },
  remove: { flex: 1 },
})

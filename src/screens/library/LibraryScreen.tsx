import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { useColors } from '@/components/useColors'
import { useAppInstance } from '@/features/launch/appInstance'
import { useLibraryItems } from '@/features/library/libraryHooks'
import type { LibraryItem } from '@/features/library/libraryStore'
import type { ScreenProps } from '@/navigation/routes'

import { usePickFile } from '../import/usePickFile'
import { EmptyLibrary } from './components/EmptyLibrary'
import { LibraryHeader } from './components/LibraryHeader'
import { LibraryOverview } from './components/LibraryOverview'
import { LibrarySearch } from './components/LibrarySearch'
import { SoundGrid } from './components/SoundGrid'
import { SoundMenu } from './components/SoundMenu'
import { ThumbnailCapturer } from './components/ThumbnailCapturer'

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation('library')
  const { externalFiles } = useAppInstance().services
  const colors = useColors()
  const items = useLibraryItems()
  const pickFile = usePickFile('push')
  const [isSearching, setIsSearching] = useState(false)
  const [menuItem, setMenuItem] = useState<LibraryItem | null>(null)
  const [actionCardHeight, setActionCardHeight] = useState(0)

  // The Library is the root screen, so it is mounted whenever a file arrives.
  useEffect(
    () =>
      externalFiles.subscribeToSharedFiles((file) =>
        navigation.push('Import', { selection: { ok: true, value: file } })
      ),
    [externalFiles, navigation]
  )

  const openItem = useCallback(
    ({ id, status }: LibraryItem) =>
      navigation.navigate(status === 'ready' ? 'Viewer' : 'Processing', {
        soundId: id,
      }),
    [navigation]
  )

  const examples = items.filter((item) => item.source === 'example')
  const userItems = items.filter((item) => item.source !== 'example')

  return (
    <Screen background={<ThumbnailCapturer />}>
      {isSearching ? (
        <LibrarySearch
          onOpen={openItem}
          onShowMenu={setMenuItem}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        <>
          <LibraryHeader
            onSearch={() => setIsSearching(true)}
            onOpenSettings={() => navigation.navigate('Settings')}
          />
          <SoundGrid
            items={userItems}
            header={
              <LibraryOverview
                examples={examples}
                hasUserSounds={userItems.length > 0}
                onOpen={openItem}
              />
            }
            emptyState={<EmptyLibrary />}
            bottomInset={actionCardHeight}
            onOpen={openItem}
            onShowMenu={setMenuItem}
          />
          <View
            style={styles.actions}
            onLayout={(event) =>
              setActionCardHeight(event.nativeEvent.layout.height)
            }
          >
            <View
              style={[styles.cover, { backgroundColor: colors.background }]}
            />
            <ActionCard direction="row">
              <Button
                label={t('record')}
                icon="circle-dot"
                variant="recording"
                onPress={() => navigation.navigate('Capture')}
                style={styles.record}
              />
              <Button
                label={t('import')}
                icon="file-up"
                variant="secondary"
                onPress={pickFile}
                style={styles.import}
              />
            </ActionCard>
          </View>
        </>
      )}
      {menuItem && (
        <SoundMenu item={menuItem} onClose={() => setMenuItem(null)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // Keeps tiles from showing again between the card and the screen's edge.
  cover: { position: 'absolute', top: '50%', bottom: 0, left: 0, right: 0 },
  record: { flexGrow: 20 },
  import: { flexGrow: 1 },
})

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Notice } from '@/components/Notice'
import { ThemedText } from '@/components/ThemedText'
import { useAppInstance } from '@/features/launch/appInstance'
import { useRecoveredSoundIds } from '@/features/library/libraryHooks'
import {
  dismissRecoveryNotice,
  type LibraryItem,
} from '@/features/library/libraryStore'

import { ExampleTile } from './ExampleTile'

interface LibraryOverviewProps {
  examples: LibraryItem[]
  hasUserSounds: boolean
  onOpen: (item: LibraryItem) => void
}

/** Everything above the grid: the examples, the recovery notice, a heading. */
export function LibraryOverview({
  examples,
  hasUserSounds,
  onOpen,
}: LibraryOverviewProps): ReactElement {
  const { t } = useTranslation('library')
  const app = useAppInstance()
  const recoveredCount = useRecoveredSoundIds().length
  return (
    <View style={styles.overview}>
      <View style={styles.examples}>
        {examples.map((item) => (
          <ExampleTile key={item.id} item={item} onOpen={onOpen} />
        ))}
      </View>
      {recoveredCount > 0 && (
        <Notice
          icon="life-buoy"
          message={t('recovered', { count: recoveredCount })}
          onDismiss={() => dismissRecoveryNotice(app)}
        />
      )}
      {hasUserSounds && (
        <ThemedText role="heading" variant="label">
          {t('yourSounds')}
        </ThemedText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: 18 },
  examples: { flexDirection: 'row', gap: 10 },
})

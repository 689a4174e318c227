import { useFocusEffect } from '@react-navigation/native'
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import {
  BackHandler,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/Button'
import { HEADER_HEIGHT } from '@/components/ScreenHeader'
import { StatusMessage } from '@/components/StatusMessage'
import { TextField } from '@/components/TextField'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useLibrarySearch } from '@/features/library/libraryHooks'

import { SoundGrid } from './SoundGrid'
import type { TileActions } from './SoundTile'

interface LibrarySearchProps extends TileActions {
  onClose: () => void
}

export function LibrarySearch({
  onClose,
  ...tileActions
}: LibrarySearchProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const insets = useSafeAreaInsets()
  const [query, setQuery] = useState('')
  const searchedQuery = useDeferredValue(query).trim()
  const results = useLibrarySearch(searchedQuery)

  const summary =
    results.length > 0
      ? t('resultCount', { count: results.length })
      : t('noResults.title')
  useAnnouncement(searchedQuery === '' ? null : summary)

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose()
          return true
        }
      )
      return () => subscription.remove()
    }, [onClose])
  )

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.header}>
        <TextField
          label={t('search')}
          placeholder={t('searchPlaceholder')}
          value={query}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
          onChangeText={setQuery}
          style={styles.field}
        />
        <Button
          label={t('common:cancel')}
          variant="plain"
          isCompact
          onPress={onClose}
        />
      </View>
      <SoundGrid
        {...tileActions}
        items={results}
        header={
          searchedQuery !== '' && results.length > 0 ? (
            <ThemedText role="heading" variant="label">
              {summary}
            </ThemedText>
          ) : null
        }
        emptyState={
          <StatusMessage
            icon="search-x"
            title={t('noResults.title')}
            message={t('noResults.message', { query: searchedQuery })}
          />
        }
        bottomInset={insets.bottom}
      />
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: HEADER_HEIGHT,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  field: { flex: 1, minWidth: 0 },
})

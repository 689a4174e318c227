import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useColors } from '@/components/useColors'
import { useLoadedSound } from '@/features/library/libraryHooks'
import type { ScreenProps } from '@/navigation/routes'

import { LoadedVoices } from './components/LoadedVoices'

export function VoicesScreen({
  navigation,
  route,
}: ScreenProps<'Voices'>): ReactElement {
  const { t } = useTranslation('voices')
  const colors = useColors()
  const state = useLoadedSound(route.params.soundId)
  const goBack = (): void => navigation.goBack()
  const header = <ScreenHeader title={t('title')} onBack={goBack} />

  if (state.status === 'loading') {
    return (
      <Screen>
        {header}
        <ActivityIndicator
          accessible
          accessibilityLabel={t('loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      </Screen>
    )
  }
  if (state.status === 'failed') {
    return (
      <BlockingState
        header={header}
        icon="triangle-alert"
        title={t('loadFailure.title')}
        message={t('loadFailure.message')}
      >
        <Button
          label={t('loadFailure.action')}
          onPress={() => navigation.popToTop()}
        />
      </BlockingState>
    )
  }
  return <LoadedVoices loadedSound={state} onBack={goBack} />
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
})

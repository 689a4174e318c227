import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { LoadingIndicator } from '@/components/LoadingIndicator'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useLoadedSound } from '@/features/library/libraryHooks'
import type { ScreenProps } from '@/navigation/routes'

import { LoadedVoices } from './components/LoadedVoices'

export function VoicesScreen({
  navigation,
  route,
}: ScreenProps<'Voices'>): ReactElement {
  const { t } = useTranslation('voices')
  const state = useLoadedSound(route.params.soundId)
  const goBack = (): void => navigation.goBack()
  const header = <ScreenHeader title={t('title')} onBack={goBack} />

  if (state.status === 'loading') {
    return (
      <Screen>
        {header}
        <LoadingIndicator label={t('loading')} />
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

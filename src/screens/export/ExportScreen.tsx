import { type ReactElement, useDeferredValue } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { LoadingIndicator } from '@/components/LoadingIndicator'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useLoadedSound } from '@/features/library/libraryHooks'
import type { ScreenProps } from '@/navigation/routes'

import { ExportFlow } from './components/ExportFlow'

export function ExportScreen({
  navigation,
  route,
}: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const loaded = useLoadedSound(route.params.soundId)
  const layer = useLoadedSound(
    loaded.status === 'ready' ? loaded.viewState.layerSoundId : null
  )
  // The indicator is on screen before the scene's build blocks the JS thread.
  const isFirstRender = useDeferredValue(false, true)
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />
  const failure = (
    <BlockingState
      header={header}
      icon="triangle-alert"
      title={t('loadFailure.title')}
      message={t('loadFailure.message')}
    >
      <Button label={t('common:close')} onPress={navigation.goBack} />
    </BlockingState>
  )

  if (loaded.status === 'failed') return failure
  if (
    isFirstRender ||
    loaded.status === 'loading' ||
    layer?.status === 'loading'
  ) {
    return (
      <Screen>
        {header}
        <LoadingIndicator label={t('loading')} />
      </Screen>
    )
  }
  return (
    <ErrorBoundary fallback={failure}>
      <ExportFlow
        loaded={loaded}
        layer={layer?.status === 'ready' ? layer : null}
        viewpoint={route.params.viewpoint}
        onBack={navigation.goBack}
      />
    </ErrorBoundary>
  )
}

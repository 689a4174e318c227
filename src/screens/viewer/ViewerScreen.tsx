import { type ReactElement, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { LoadingIndicator } from '@/components/LoadingIndicator'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import { useAppInstance } from '@/features/launch/appInstance'
import { useLibraryItem, useLoadedSound } from '@/features/library/libraryHooks'
import { saveViewState } from '@/features/library/soundEditing'
import type { ScreenProps } from '@/navigation/routes'

import { SoundViewer } from './components/SoundViewer'

export function ViewerScreen(props: ScreenProps<'Viewer'>): ReactElement {
  // A new key mounts the loader again, which repeats a failed load.
  const [attempt, setAttempt] = useState(0)
  return (
    <SoundLoader
      key={`${props.route.params.soundId}:${attempt}`}
      {...props}
      onRetry={() => setAttempt(attempt + 1)}
    />
  )
}

function SoundLoader({
  navigation,
  route,
  onRetry,
}: ScreenProps<'Viewer'> & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['viewer', 'common'])
  const { soundId } = route.params
  const app = useAppInstance()
  const loaded = useLoadedSound(soundId)
  // Waiting for a stored layer avoids building the scene and starting twice.
  const layer = useLoadedSound(
    loaded.status === 'ready' ? loaded.viewState.layerSoundId : null
  )
  const [hasOpened, setHasOpened] = useState(false)
  if (!hasOpened && loaded.status === 'ready' && layer?.status !== 'loading')
    setHasOpened(true)
  const soundTitle = useLibraryItem(soundId)?.title
  const header = (
    <ScreenHeader
      title={soundTitle}
      backColor="text"
      onBack={() => navigation.pop()}
    />
  )

  if (
    loaded.status === 'loading' ||
    (loaded.status === 'ready' && !hasOpened)
  ) {
    return (
      <Screen>
        {header}
        <LoadingIndicator label={t('loading')} />
      </Screen>
    )
  }

  if (loaded.status === 'failed') {
    return (
      <BlockingState
        header={header}
        icon="triangle-alert"
        title={t('loadFailure.title')}
        message={t('loadFailure.message')}
      >
        <Button label={t('common:retry')} onPress={onRetry} />
      </BlockingState>
    )
  }

  // A stored view state that cannot be drawn must not lock the sound.
  return (
    <ErrorBoundary
      onReset={() => saveViewState(app, soundId, DEFAULT_VIEW_STATE)}
      fallbackRender={({ resetErrorBoundary }) => (
        <BlockingState
          header={header}
          icon="triangle-alert"
          title={t('sceneFailure.title')}
          message={t('sceneFailure.message')}
        >
          <Button
            label={t('sceneFailure.action')}
            onPress={() => resetErrorBoundary()}
          />
        </BlockingState>
      )}
    >
      <SoundViewer loaded={loaded} navigation={navigation} />
    </ErrorBoundary>
  )
}

import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useExitGuard } from '@/components/useExitGuard'
import { useCapture } from '@/features/capture/useCapture'
import { replaceScreen } from '@/navigation/replaceScreen'
import type { ScreenProps } from '@/navigation/routes'

import { CaptureFailure } from './components/CaptureFailure'
import { MicrophoneDenied } from './components/MicrophoneDenied'
import { RecorderView } from './components/RecorderView'

export function CaptureScreen({
  navigation,
}: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation('capture')
  const { state, session } = useCapture()
  const { phase, soundId, stopReason } = state
  const exitGuard = useExitGuard(phase === 'recording' || phase === 'paused')

  useEffect(() => {
    if (phase === 'saved' && soundId !== null) {
      replaceScreen(navigation, 'Processing', {
        soundId,
        stopReason: stopReason ?? undefined,
      })
    }
  }, [navigation, phase, soundId, stopReason])

  // The microphone must not stay live under the import of a shared file.
  useEffect(
    () => navigation.addListener('blur', () => void session.stop()),
    [navigation, session]
  )

  function discardRecording(): void {
    void session.cancel()
    exitGuard.confirmExit()
  }

  if (phase === 'denied') return <MicrophoneDenied />
  if (phase === 'failed') {
    return (
      <CaptureFailure
        errorCode={state.errorCode}
        onRetry={() => void session.start()}
      />
    )
  }
  return (
    <>
      <RecorderView
        state={state}
        session={session}
        onCancel={navigation.goBack}
      />
      {exitGuard.isExitPending && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.keep')}
          onConfirm={discardRecording}
          onCancel={exitGuard.cancelExit}
        />
      )}
    </>
  )
}

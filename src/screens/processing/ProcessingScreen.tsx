import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAppInstance } from '@/features/launch/appInstance'
import { useLibraryItem } from '@/features/library/libraryHooks'
import { useProcessingJob } from '@/features/processing/processingHooks'
import { QUEUED_JOB } from '@/features/processing/processingProgress'
import { cancelProcessing } from '@/features/processing/processSound'
import type { ScreenProps } from '@/navigation/routes'

import { ProcessingFailure } from './components/ProcessingFailure'
import { ProcessingView } from './components/ProcessingView'

export function ProcessingScreen({
  navigation,
  route,
}: ScreenProps<'Processing'>): ReactElement | null {
  const { soundId, stopReason = 'user' } = route.params
  const { t } = useTranslation(['processing', 'common'])
  const app = useAppInstance()
  const item = useLibraryItem(soundId)
  const job = useProcessingJob(soundId)
  const isFocused = useIsFocused()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  // The store drops the job when the sound is ready; the screen outlives it.
  const [latestJob, setLatestJob] = useState(job ?? QUEUED_JOB)
  if (job !== undefined && job !== latestJob) setLatestJob(job)

  const notice =
    stopReason === 'user' ? undefined : t(`stopReasons.${stopReason}`)
  const isDeleted = item === undefined
  const isReady = item?.status === 'ready'
  // A notice stays until the user moves on, however quick the processing was.
  const shouldOpenViewer = isReady && !isConfirmingDeletion && !notice

  const openViewer = useCallback(
    () => navigation.replace('Viewer', { soundId }),
    [navigation, soundId]
  )

  useEffect(() => {
    if (!isFocused) return
    if (isDeleted) navigation.goBack()
    else if (shouldOpenViewer) openViewer()
  }, [isDeleted, isFocused, navigation, openViewer, shouldOpenViewer])

  if (item === undefined) return null

  function requestDeletion(): void {
    if (item?.source === 'recording') setIsConfirmingDeletion(true)
    else deleteDraft()
  }

  function deleteDraft(): void {
    setIsConfirmingDeletion(false)
    void cancelProcessing(app, soundId, { isDeletionConfirmed: true })
  }

  return (
    <>
      {item.status === 'failed' ? (
        <ProcessingFailure item={item} onDelete={requestDeletion} />
      ) : (
        <ProcessingView
          title={item.title}
          job={latestJob}
          item={item}
          notice={notice}
          onCancel={requestDeletion}
          onHide={navigation.goBack}
          onOpen={isReady && notice ? openViewer : undefined}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('common:delete')}
          cancelLabel={t('discard.keep')}
          onConfirm={deleteDraft}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  )
}

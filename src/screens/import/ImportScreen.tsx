import { type ReactElement, useEffect, useState } from 'react'

import type { ErrorCode } from '@/domain/result'
import { importFile } from '@/features/import/importFile'
import { getImportTitle } from '@/features/import/importTitle'
import { useAppInstance } from '@/features/launch/appInstance'
import {
  QUEUED_JOB,
  setStageState,
} from '@/features/processing/processingProgress'
import { processSound } from '@/features/processing/processSound'
import { replaceScreen } from '@/navigation/replaceScreen'
import type { ScreenProps } from '@/navigation/routes'

import { ProcessingView } from '../processing/components/ProcessingView'
import { ImportRefusal } from './components/ImportRefusal'

export function ImportScreen({
  navigation,
  route,
}: ScreenProps<'Import'>): ReactElement {
  const { selection } = route.params
  const app = useAppInstance()
  const [decodedFraction, setDecodedFraction] = useState(0)
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)

  useEffect(() => {
    if (!selection.ok) return
    const controller = new AbortController()
    void importFile(app, selection.value, {
      signal: controller.signal,
      onProgress: setDecodedFraction,
    }).then((result) => {
      if (result.ok) {
        void processSound(app, result.value)
        replaceScreen(navigation, 'Processing', { soundId: result.value })
      } else {
        setErrorCode(result.errorCode)
      }
    })
    return () => controller.abort()
  }, [app, navigation, selection])

  if (!selection.ok) return <ImportRefusal errorCode={selection.errorCode} />
  if (errorCode !== null) {
    return (
      <ImportRefusal errorCode={errorCode} fileName={selection.value.name} />
    )
  }
  return (
    <ProcessingView
      title={getImportTitle(selection.value.name)}
      job={setStageState(QUEUED_JOB, 'decode', {
        status: 'running',
        progress: decodedFraction,
      })}
      onCancel={navigation.goBack}
    />
  )
}

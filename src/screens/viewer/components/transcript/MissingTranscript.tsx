import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import type { IconName } from '@/components/Icon'
import { ProgressBar } from '@/components/ProgressBar'
import { ScrollingStatusMessage } from '@/components/StatusMessage'
import { ThemedText } from '@/components/ThemedText'
import type { ErrorCode } from '@/domain/result'
import type { TranscriptStatus } from '@/domain/transcript'
import { useAppInstance } from '@/features/launch/appInstance'
import { useReanalysis } from '@/features/processing/processingHooks'
import {
  cancelReanalysis,
  transcribeSound,
} from '@/features/processing/reanalysis'
import { formatPercent } from '@/i18n/format'

type MissingReason = Exclude<TranscriptStatus, 'ready'>

const ICONS: Record<MissingReason, IconName> = {
  skipped: 'captions-off',
  no_speech: 'music',
  no_words: 'message-circle-off',
  not_english: 'languages',
}

function getFailureMessageKey(
  errorCode: ErrorCode
): `failed.${'message' | 'modelMessage' | 'storageMessage'}` {
  if (errorCode === 'speech_model_unavailable') return 'failed.modelMessage'
  return errorCode === 'storage_failed' || errorCode === 'low_storage'
    ? 'failed.storageMessage'
    : 'failed.message'
}

interface MissingTranscriptProps {
  soundId: string
  reason: MissingReason
}

/** Says why a sound has no lines, and transcribes it if that was skipped. */
export function MissingTranscript({
  soundId,
  reason,
}: MissingTranscriptProps): ReactElement {
  const { t } = useTranslation(['transcript', 'common'])
  const app = useAppInstance()
  const reanalysis = useReanalysis(soundId)
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)

  async function startTranscription(): Promise<void> {
    setErrorCode(null)
    const result = await transcribeSound(app, soundId)
    if (!result.ok && result.errorCode !== 'cancelled') {
      setErrorCode(result.errorCode)
    }
  }

  if (reanalysis?.kind === 'transcript') {
    return (
      <ScrollingStatusMessage
        isCompact
        icon="captions"
        title={t('transcribing.title')}
        message={t('transcribing.message')}
      >
        <View style={styles.progress}>
          <View style={styles.progressBar}>
            <ProgressBar
              label={t('transcribing.title')}
              fraction={reanalysis.progress}
            />
          </View>
          <ThemedText aria-hidden variant="caption" color="textMuted" isTabular>
            {formatPercent(reanalysis.progress, app.services.localization)}
          </ThemedText>
          <Button
            label={t('common:cancel')}
            variant="plain"
            isCompact
            onPress={() => void cancelReanalysis(app, soundId)}
          />
        </View>
      </ScrollingStatusMessage>
    )
  }

  const hasFailed = errorCode !== null
  return (
    <ScrollingStatusMessage
      isCompact
      icon={hasFailed ? 'triangle-alert' : ICONS[reason]}
      tone={hasFailed ? 'warning' : 'accent'}
      title={t(hasFailed ? 'failed.title' : `${reason}.title`)}
      message={t(
        hasFailed ? getFailureMessageKey(errorCode) : `${reason}.message`
      )}
    >
      {reason === 'skipped' && (
        <Button
          label={t(hasFailed ? 'common:retry' : 'skipped.action')}
          isCompact
          isDisabled={reanalysis !== undefined}
          onPress={() => void startTranscription()}
          style={styles.action}
        />
      )}
    </ScrollingStatusMessage>
  )
}

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  progressBar: { flex: 1 },
  action: { marginTop: 4, paddingHorizontal: 20 },
})

import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useAppInstance } from '@/features/launch/appInstance'
import type { LibraryItem } from '@/features/library/libraryStore'
import { processSound } from '@/features/processing/processSound'
import { englishCatalog } from '@/i18n/resources'
import { selectKey } from '@/i18n/selectKey'

interface ProcessingFailureProps {
  item: LibraryItem
  onDelete: () => void
}

export function ProcessingFailure({
  item,
  onDelete,
}: ProcessingFailureProps): ReactElement {
  const { t } = useTranslation(['processing', 'common'])
  const app = useAppInstance()
  const navigation = useNavigation()
  const reason = selectKey(
    englishCatalog.processing.failures,
    item.errorCode,
    'interrupted'
  )
  const isTranscriptFailure =
    reason === 'speech_model_unavailable' || reason === 'transcription_failed'

  return (
    <BlockingState
      header={<ScreenHeader title={item.title} onBack={navigation.goBack} />}
      icon={isTranscriptFailure ? 'captions-off' : 'triangle-alert'}
      title={t(`failures.${reason}.title`)}
      message={t(`failures.${reason}.message`)}
    >
      <Button
        label={t('common:retry')}
        onPress={() => void processSound(app, item.id)}
      />
      {isTranscriptFailure ? (
        <Button
          label={t('continueWithoutTranscript')}
          variant="plain"
          onPress={() =>
            void processSound(app, item.id, { skipTranscript: true })
          }
        />
      ) : (
        <Button label={t('deleteSound')} variant="plain" onPress={onDelete} />
      )}
    </BlockingState>
  )
}

import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import type { IconName } from '@/components/Icon'
import { ScreenHeader } from '@/components/ScreenHeader'
import type { ErrorCode } from '@/domain/result'
import { englishCatalog } from '@/i18n/resources'
import { selectKey } from '@/i18n/selectKey'

const { failures } = englishCatalog.capture

const ICONS_BY_ERROR_CODE: Record<keyof typeof failures, IconName> = {
  too_short: 'timer',
  microphone_unavailable: 'mic-off',
  low_storage: 'hard-drive',
  storage_failed: 'hard-drive',
}

interface CaptureFailureProps {
  errorCode: ErrorCode | null
  onRetry: () => void
}

export function CaptureFailure({
  errorCode,
  onRetry,
}: CaptureFailureProps): ReactElement {
  const { t } = useTranslation('capture')
  const navigation = useNavigation()
  const reason = selectKey(failures, errorCode, 'storage_failed')
  return (
    <BlockingState
      header={<ScreenHeader onCancel={navigation.goBack} />}
      icon={ICONS_BY_ERROR_CODE[reason]}
      title={t(`failures.${reason}.title`)}
      message={t(`failures.${reason}.message`)}
    >
      <Button label={t('recordAgain')} onPress={onRetry} />
    </BlockingState>
  )
}

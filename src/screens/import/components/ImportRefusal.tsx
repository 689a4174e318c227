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

import { usePickFile } from '../usePickFile'

const { refusals } = englishCatalog.import

const ICONS_BY_ERROR_CODE: Record<keyof typeof refusals, IconName> = {
  too_long: 'timer-off',
  too_short: 'timer',
  no_audio_track: 'volume-x',
  unsupported_format: 'file-question-mark',
  empty_file: 'file-minus',
  damaged_file: 'file-x',
  unreadable_file: 'file-lock',
  low_storage: 'hard-drive',
  storage_failed: 'hard-drive',
}

interface ImportRefusalProps {
  errorCode: ErrorCode
  fileName?: string
}

export function ImportRefusal({
  errorCode,
  fileName,
}: ImportRefusalProps): ReactElement {
  const { t } = useTranslation('import')
  const navigation = useNavigation()
  const pickFile = usePickFile('replace')
  const reason = selectKey(refusals, errorCode, 'unreadable_file')
  return (
    <BlockingState
      header={<ScreenHeader title={fileName} onBack={navigation.goBack} />}
      icon={ICONS_BY_ERROR_CODE[reason]}
      title={t(`refusals.${reason}.title`)}
      message={t(`refusals.${reason}.message`)}
    >
      <Button label={t('chooseAnother')} onPress={pickFile} />
    </BlockingState>
  )
}

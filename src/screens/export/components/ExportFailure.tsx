import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { ScreenHeader } from '@/components/ScreenHeader'
import type { ErrorCode } from '@/domain/result'
import {
  type ExportOptions,
  getLowerQuality,
} from '@/features/export/videoFormat'
import { useServices } from '@/services/ServicesContext'

import { formatRequiredSpace, formatVideoSize } from '../exportTexts'
import { useBackAction } from '../useBackAction'

const ICONS_BY_ERROR_CODE = {
  low_storage: 'hard-drive',
  encoder_unsupported: 'video-off',
  interrupted: 'circle-pause',
  other: 'triangle-alert',
} as const

interface ExportFailureProps {
  errorCode: ErrorCode
  options: ExportOptions
  onRender: (quality?: Pick<ExportOptions, 'resolution' | 'fps'>) => void
  onEdit: () => void
}

export function ExportFailure({
  errorCode,
  options,
  onRender,
  onEdit,
}: ExportFailureProps): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const { localization } = useServices()
  useBackAction(onEdit)
  const cause =
    errorCode in ICONS_BY_ERROR_CODE
      ? (errorCode as keyof typeof ICONS_BY_ERROR_CODE)
      : 'other'
  const isUnsupported = cause === 'encoder_unsupported'
  const lowerQuality = getLowerQuality(options)
  const messageKey =
    isUnsupported && !lowerQuality
      ? 'failure.encoder_unsupported.lowestMessage'
      : (`failure.${cause}.message` as const)

  return (
    <BlockingState
      header={<ScreenHeader title={t('title')} onBack={onEdit} />}
      icon={ICONS_BY_ERROR_CODE[cause]}
      title={t(`failure.${cause}.title`)}
      message={t(messageKey, {
        byteCount: formatRequiredSpace(options, localization),
        size: formatVideoSize(options),
        fps: options.fps,
      })}
    >
      {!isUnsupported && (
        <Button label={t('common:retry')} onPress={() => onRender()} />
      )}
      {isUnsupported && lowerQuality && (
        <Button
          label={t('failure.renderLower', lowerQuality)}
          onPress={() => onRender(lowerQuality)}
        />
      )}
      <Button label={t('failure.edit')} variant="plain" onPress={onEdit} />
    </BlockingState>
  )
}

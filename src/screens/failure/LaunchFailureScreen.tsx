import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'

export function LaunchFailureScreen({
  onRetry,
}: {
  onRetry: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <BlockingState
      icon="hard-drive"
      title={t('launchFailure.title')}
      message={t('launchFailure.message')}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </BlockingState>
  )
}

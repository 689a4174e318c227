import type { ReactElement } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation()
  return (
    <BlockingState
      icon="triangle-alert"
      title={t('crash.title')}
      message={t('crash.message')}
    >
      <Button label={t('crash.action')} onPress={() => resetErrorBoundary()} />
    </BlockingState>
  )
}

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/Icon'
import { PressableRow } from '@/components/Row'

import type { Notice } from '@/features/licenses/noticesFormat'

interface NoticeRowProps {
  notice: Notice
  onPress: () => void
}

export function NoticeRow({ notice, onPress }: NoticeRowProps): ReactElement {
  const { t } = useTranslation('licenses')
  const { name, license, descriptionKey } = notice
  return (
    <PressableRow
      title={name}
      description={
        descriptionKey
          ? `${t(`descriptions.${descriptionKey}`)}\n${license}`
          : license
      }
      onPress={onPress}
    >
      <Icon name="chevron-right" size={18} color="textMuted" />
    </PressableRow>
  )
}

import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { ScreenHeader } from '@/components/ScreenHeader'
import { usePickFile } from '@/screens/import/usePickFile'
import { useServices } from '@/services/ServicesContext'

export function MicrophoneDenied(): ReactElement {
  const { t } = useTranslation(['capture', 'common'])
  const navigation = useNavigation()
  const { permissions } = useServices()
  const pickFile = usePickFile('replace')

  // Leaving the screen makes the next tap on Record read the permission again.
  function openSystemSettings(): void {
    void permissions.openSystemSettings()
    navigation.goBack()
  }

  return (
    <BlockingState
      header={<ScreenHeader onCancel={navigation.goBack} />}
      icon="mic-off"
      title={t('denied.title')}
      message={t('denied.message')}
    >
      <Button label={t('common:openSettings')} onPress={openSystemSettings} />
      <Button label={t('importInstead')} variant="plain" onPress={pickFile} />
    </BlockingState>
  )
}

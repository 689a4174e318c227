import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { PressableRow } from '@/components/Row'
import { Section } from '@/components/Section'
import type { Result } from '@/domain/result'
import { useAppInstance } from '@/features/launch/appInstance'
import { useLibraryItems } from '@/features/library/libraryHooks'
import { deleteAllSounds } from '@/features/library/soundDeletion'
import {
  getStorageUsage,
  type StorageUsage,
} from '@/features/library/storageUsage'

import { StorageMeter } from './StorageMeter'

type DeletionStep = 'idle' | 'confirming' | 'deleting' | 'failed'

export function StorageSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'storage' })
  const app = useAppInstance()
  const items = useLibraryItems()
  const [usage, setUsage] = useState<Result<StorageUsage> | null>(null)
  const [step, setStep] = useState<DeletionStep>('idle')
  const isDeleting = step === 'deleting'

  useEffect(() => {
    if (!isDeleting) void getStorageUsage(app).then(setUsage)
  }, [app, isDeleting, items])

  async function confirmDeletion(): Promise<void> {
    setStep('deleting')
    const result = await deleteAllSounds(app)
    setStep(result.ok ? 'idle' : 'failed')
  }

  const soundCount = items.filter((item) => item.source !== 'example').length
  const hasVideos = usage?.ok === true && usage.value.videoByteCount > 0

  return (
    <>
      <Section heading={t('heading')}>
        <StorageMeter usage={usage} soundCount={soundCount} />
        <PressableRow
          icon="trash-2"
          color="recording"
          title={t('deleteAll')}
          description={step === 'failed' ? t('deleteAllFailed') : undefined}
          isDisabled={isDeleting || (soundCount === 0 && !hasVideos)}
          onPress={() => setStep('confirming')}
        />
      </Section>
      {step === 'confirming' && (
        <ConfirmDialog
          title={t('deleteAllTitle')}
          message={t('deleteAllMessage')}
          confirmLabel={t('deleteAllConfirm')}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  )
}

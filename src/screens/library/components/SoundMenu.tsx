import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { MenuSheet } from '@/components/MenuSheet'
import { ModalWindow } from '@/components/ModalWindow'
import { RenameDialog } from '@/components/RenameDialog'
import { PressableRow } from '@/components/Row'
import { useAppInstance } from '@/features/launch/appInstance'
import type { LibraryItem } from '@/features/library/libraryStore'
import { deleteSound } from '@/features/library/soundDeletion'
import { renameSound } from '@/features/library/soundEditing'
import { MAX_TITLE_LENGTH } from '@/features/library/userText'

interface SoundMenuProps {
  item: LibraryItem
  onClose: () => void
}

export function SoundMenu({ item, onClose }: SoundMenuProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const app = useAppInstance()
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu')
  const [typedTitle, setTypedTitle] = useState(item.title)
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false)

  async function confirmDeletion(): Promise<void> {
    const result = await deleteSound(app, item.id)
    if (result.ok) onClose()
    else setHasDeletionFailed(true)
  }

  function renderStep(): ReactElement {
    if (step === 'rename') {
      return (
        <RenameDialog
          title={t('renameTitle')}
          initialName={typedTitle}
          onEdit={setTypedTitle}
          maxLength={MAX_TITLE_LENGTH}
          onSave={(title) => renameSound(app, item.id, title).ok}
          onClose={onClose}
        />
      )
    }
    if (step === 'delete') {
      return (
        <ConfirmDialog
          title={t('deleteTitle', { title: item.title })}
          message={t(hasDeletionFailed ? 'deleteFailed' : 'deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => void confirmDeletion()}
          onCancel={onClose}
        />
      )
    }
    return (
      <MenuSheet title={item.title} onClose={onClose}>
        <PressableRow
          icon="pencil"
          title={t('common:rename')}
          onPress={() => setStep('rename')}
        />
        <PressableRow
          icon="trash-2"
          color="recording"
          title={t('common:delete')}
          onPress={() => setStep('delete')}
        />
      </MenuSheet>
    )
  }

  return <ModalWindow onClose={onClose}>{renderStep()}</ModalWindow>
}

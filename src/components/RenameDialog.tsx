import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { Dialog, dialogStyles } from './Dialog'
import { FieldError } from './FieldError'
import { TextField } from './TextField'
import { ThemedText } from './ThemedText'

interface RenameDialogProps {
  title: string
  initialName: string
  maxLength: number
  /** Receives the trimmed, non-empty name; resolves to false if not saved. */
  onSave: (name: string) => Promise<boolean> | boolean
  /** Reports the typed text, for a parent that outlives the dialog. */
  onEdit?: (name: string) => void
  onClose: () => void
}

/** Stays open with the typed text and an error when `onSave` fails. */
export function RenameDialog({
  title,
  initialName,
  maxLength,
  onSave,
  onEdit,
  onClose,
}: RenameDialogProps): ReactElement {
  const { t } = useTranslation()
  const [name, setName] = useState(initialName)
  const [hasFailed, setHasFailed] = useState(false)
  const trimmedName = name.trim()

  function editName(text: string): void {
    setName(text)
    onEdit?.(text)
  }

  async function saveName(): Promise<void> {
    if (trimmedName === '') return
    if (await onSave(trimmedName)) {
      onClose()
    } else {
      setHasFailed(true)
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('cancel')}
            variant="neutral"
            onPress={onClose}
            style={dialogStyles.action}
          />
          <Button
            label={t('save')}
            isDisabled={trimmedName === ''}
            onPress={() => void saveName()}
            style={dialogStyles.action}
          />
        </>
      }
    >
      <ThemedText aria-hidden variant="caption" color="textMuted">
        {t('name')}
      </ThemedText>
      <TextField
        label={t('name')}
        value={name}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={editName}
        onSubmitEditing={() => void saveName()}
      />
      {hasFailed && <FieldError message={t('saveFailed')} />}
    </Dialog>
  )
}

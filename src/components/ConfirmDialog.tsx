import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { Dialog, dialogStyles } from './Dialog'

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before an action that destroys something. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="neutral"
            onPress={onCancel}
            style={dialogStyles.action}
          />
          <Button
            label={confirmLabel}
            variant="destructive"
            onPress={onConfirm}
            style={dialogStyles.action}
          />
        </>
      }
    />
  )
}

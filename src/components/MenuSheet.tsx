import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { BottomSheet } from './BottomSheet'
import { Card } from './Card'
import { IconButton } from './IconButton'
import { ModalBackdrop } from './ModalBackdrop'
import { SCREEN_MARGIN } from './theme'

interface MenuSheetProps {
  title: string
  subtitle?: string
  onClose: () => void
  /** `PressableRow` elements. */
  children: ReactNode
}

/** A modal list of actions or choices, open while it is mounted. */
export function MenuSheet({
  title,
  subtitle,
  onClose,
  children,
}: MenuSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ModalBackdrop onClose={onClose} onBackdropPress={onClose}>
      <BottomSheet
        title={title}
        subtitle={subtitle}
        onClose={onClose}
        actions={
          <IconButton
            icon="x"
            label={t('close')}
            color="textMuted"
            onPress={onClose}
          />
        }
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Card>{children}</Card>
        </ScrollView>
      </BottomSheet>
    </ModalBackdrop>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
})

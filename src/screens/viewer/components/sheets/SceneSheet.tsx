import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { SCREEN_MARGIN } from '@/components/theme'
import { useIsTextLarge } from '@/components/useIsTextLarge'

export interface SheetProps {
  onClose: () => void
  onHeightChange: (height: number) => void
}

interface SceneSheetProps extends SheetProps {
  title: string
  subtitle?: string
  /** Buttons in a row that stays below the scrolling content. */
  footer?: ReactNode
  /** True if `children` is a list that scrolls by itself. */
  isContentScrollable?: boolean
  children: ReactNode
}

/** A scrolling sheet that leaves a third of the screen to the scene, or a quarter with large text. */
export function SceneSheet({
  footer,
  isContentScrollable = false,
  children,
  ...sheetProps
}: SceneSheetProps): ReactElement {
  const { t } = useTranslation()
  const isTextLarge = useIsTextLarge()
  return (
    <BottomSheet
      {...sheetProps}
      actions={
        <Button
          label={t('done')}
          variant="plain"
          isCompact
          onPress={sheetProps.onClose}
        />
      }
      style={{ maxHeight: isTextLarge ? '75%' : '67%' }}
    >
      {isContentScrollable ? (
        children
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 10 },
  footer: {
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    gap: 8,
  },
})

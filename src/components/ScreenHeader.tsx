import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from './Button'
import { IconButton } from './IconButton'
import type { ColorName } from './theme'
import { ThemedText } from './ThemedText'

export const HEADER_HEIGHT = 56

interface ScreenHeaderProps {
  title?: string
  onBack?: () => void
  backColor?: ColorName
  /** Shows "Cancel" at the leading edge. */
  onCancel?: () => void
  /** Controls at the trailing edge. */
  children?: ReactNode
}

export function ScreenHeader({
  title,
  onBack,
  backColor,
  onCancel,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('back')}
          color={backColor}
          onPress={onBack}
        />
      )}
      {onCancel && (
        <Button
          label={t('cancel')}
          variant="plain"
          isCompact
          onPress={onCancel}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <ThemedText role="heading" variant="headline" numberOfLines={1}>
            {title}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  title: { flex: 1, marginRight: 8 },
})

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { Logo } from '@/components/Logo'
import { HEADER_HEIGHT } from '@/components/ScreenHeader'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'

interface LibraryHeaderProps {
  onSearch: () => void
  onOpenSettings: () => void
}

export function LibraryHeader({
  onSearch,
  onOpenSettings,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  return (
    <View style={styles.header}>
      <Logo size={30} />
      <ThemedText
        role="heading"
        variant="brand"
        numberOfLines={1}

        style={styles.name}
      >
        {t('common:appName')}
      </ThemedText>
      <IconButton icon="search" label={t('search')} onPress={onSearch} />
      <IconButton
        icon="settings"
        label={t('settings')}
        onPress={onOpenSettings}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: { flex: 1, marginLeft: 9 },
})

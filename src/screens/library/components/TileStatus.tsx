import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { ProgressRing } from '@/components/ProgressRing'
import { FIXED_COLORS } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { ColorSchemeContext } from '@/components/useColors'
import { useThumbnailRequest } from '@/features/library/libraryHooks'
import type { LibraryItem } from '@/features/library/libraryStore'
import { useProcessingJob } from '@/features/processing/processingHooks'
import { formatPercent } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

const MAX_FONT_SCALE = 1.5

function ProcessingStatus({ soundId }: { soundId: string }): ReactElement {
  const { t } = useTranslation('library')
  const { localization } = useServices()
  const fraction = useProcessingJob(soundId)?.progress ?? 0
  return (
    <>
      <ProgressRing fraction={fraction} size={40} />
      <ThemedText
        variant="caption"
        weight="medium"
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('processingPercent', {
          percent: formatPercent(fraction, localization),
        })}
      </ThemedText>
    </>
  )
}

function FailedStatus(): ReactElement {
  const { t } = useTranslation('library')
  return (
    <>
      <Icon name="rotate-ccw" size={30} color="warning" />
      <View>
        <ThemedText
          variant="label"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('failed')}
        </ThemedText>
        <ThemedText
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('tapToRetry')}
        </ThemedText>
      </View>
    </>
  )
}

/** Covers the picture of a sound that is not ready or whose thumbnail is absent or being drawn. */
export function TileStatus({
  item,
}: {
  item: LibraryItem
}): ReactElement | null {
  const isCapturing = useThumbnailRequest()?.soundId === item.id
  if (item.status === 'ready' && item.thumbnailUri !== null && !isCapturing)
    return null
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.overlay}>
        {isCapturing && <ActivityIndicator color={FIXED_COLORS.white} />}
        {item.status === 'ready' && !isCapturing && (
          <Icon name="audio-lines" size={36} color="accent" />
        )}
        {item.status === 'failed' && <FailedStatus />}
        {(item.status === 'draft' || item.status === 'processing') && (
          <ProcessingStatus soundId={item.id} />
        )}
      </View>
    </ColorSchemeContext>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    backgroundColor: FIXED_COLORS.pictureBadge,
  },
})

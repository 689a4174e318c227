import type { ReactElement, ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { FIXED_COLORS, RADII } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { THUMBNAIL_ASPECT_RATIO } from '@/features/library/thumbnailFrame'

interface TilePictureProps {
  uri: string | null
  children: ReactNode
}

export function TilePicture({ uri, children }: TilePictureProps): ReactElement {
  return (
    <View style={styles.picture}>
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
      <View style={styles.outline} />
    </View>
  )
}

interface TileBadgeProps {
  text: string
  corner: 'topLeft' | 'bottomRight'
}

export function TileBadge({ text, corner }: TileBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, styles[corner]]}>
      <ThemedText
        variant="badge"
        isTabular

        style={styles.badgeText}
      >
        {text}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    marginBottom: 5,
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.picture,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.thumbnail,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: FIXED_COLORS.pictureOutline,
  },
  badge: {
    position: 'absolute',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: FIXED_COLORS.pictureBadge,
  },
  topLeft: { top: 6, left: 6 },
  bottomRight: { bottom: 6, right: 6 },
  badgeText: { color: FIXED_COLORS.white },
})

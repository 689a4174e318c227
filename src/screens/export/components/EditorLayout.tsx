import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { SCREEN_MARGIN } from '@/components/theme'
import { useIsTextLarge } from '@/components/useIsTextLarge'

/** Of the window's height. */
const MIN_PREVIEW_FRACTION = 0.3

interface EditorLayoutProps {
  /** Must fill its parent. */
  preview: ReactNode
  children: ReactNode
}

/**
 * A preview that takes the space left by the controls, which scroll if needed.
 * Large text leaves too little space for that, so then both scroll.
 */
export function EditorLayout({
  preview,
  children,
}: EditorLayoutProps): ReactElement {
  const { height } = useWindowDimensions()
  const isTextLarge = useIsTextLarge()
  const previewArea = (
    <View
      style={[styles.preview, { minHeight: height * MIN_PREVIEW_FRACTION }]}
    >
      {preview}
    </View>
  )

  return (
    <>
      {!isTextLarge && previewArea}
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.scroll, isTextLarge && styles.fill]}
        contentContainerStyle={styles.fill}
      >
        {isTextLarge && previewArea}
        <View style={styles.controls}>{children}</View>
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, marginBottom: 12 },
  scroll: { flexGrow: 0, marginBottom: 8 },
  fill: { flexGrow: 1 },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4, gap: 8 },
})

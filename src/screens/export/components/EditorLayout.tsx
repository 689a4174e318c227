import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { SCREEN_MARGIN } from '@/components/theme'

/** Of the window's height; the preview never scrolls away from its controls. */
const MIN_PREVIEW_FRACTION = 0.3

interface EditorLayoutProps {
  /** Must fill its parent. */
  preview: ReactNode
  children: ReactNode
}

/** A preview that takes the space left by the controls, which scroll if needed. */
export function EditorLayout({
  preview,
  children,
}: EditorLayoutProps): ReactElement {
  const { height } = useWindowDimensions()
  return (
    <>
      <View
        style={[styles.preview, { minHeight: height * MIN_PREVIEW_FRACTION }]}
      >
        {preview}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.controls}
      >
        {children}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, marginBottom: 12 },
  scroll: { flexGrow: 0, marginBottom: 8 },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4, gap: 8 },
})

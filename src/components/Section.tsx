import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from './Card'
import { ThemedText } from './ThemedText'

interface SectionProps {
  heading: string
  children: ReactNode
}

/** A `Card` under a heading. */
export function Section({ heading, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <ThemedText role="heading" variant="label">
        {heading}
      </ThemedText>
      <Card>{children}</Card>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 10 },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { getCardText } from '@/analysis/profiles/cardText'
import { ThemedText } from '@/components/ThemedText'
import type { Voice } from '@/features/voices/voices'

/** Appended to a six-digit hex color: 18% opacity. */
const CHIP_ALPHA = '2E'

interface VoiceDescriptionProps {
  voice: Voice
  isCentered?: boolean
}

/** The adjectives and the metaphor. */
export function VoiceDescription({
  voice: { speaker, color },
  isCentered = false,
}: VoiceDescriptionProps): ReactElement {
  const { adjectives, metaphor } = getCardText(speaker)
  return (
    <View style={styles.description}>
      <View
        accessible
        aria-label={adjectives.join(', ')}
        style={[styles.chips, isCentered && styles.centered]}
      >
        {adjectives.map((adjective) => (
          <View
            key={adjective}
            style={[styles.chip, { backgroundColor: color + CHIP_ALPHA }]}
          >
            <ThemedText variant="caption">{adjective}</ThemedText>
          </View>
        ))}
      </View>
      <ThemedText variant="headline" weight="regular" isCentered={isCentered}>
        {metaphor}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  description: { gap: 14 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  centered: { justifyContent: 'center' },
  chip: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 999 },
})

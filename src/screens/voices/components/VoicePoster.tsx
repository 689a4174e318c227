import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Logo } from '@/components/Logo'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import type { Voice } from '@/features/voices/voices'

import { Glow } from './Glow'
import { TraitBars } from './TraitBars'
import { VoiceDescription } from './VoiceDescription'
import { VoiceFigure } from './VoiceFigure'

const FIGURE_SIZE = 168

interface VoicePosterProps {
  voice: Voice
  ref: Ref<View>
}

/** The shared image: opaque and square-cornered, without controls. */
export function VoicePoster({ voice, ref }: VoicePosterProps): ReactElement {
  const { t } = useTranslation(['voices', 'common'])
  const colors = useColors()
  const { speaker, name, color } = voice
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.poster, { backgroundColor: colors.background }]}
    >
      <Glow color={color} centerX="50%" centerY="22%" />
      <View style={styles.header}>
        <View style={styles.figure}>
          <VoiceFigure traits={speaker} color={color} size={FIGURE_SIZE} />
        </View>
        <ThemedText variant="label" isCentered style={styles.name}>
          {name}
        </ThemedText>
        <ThemedText
          variant="display"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`archetypes.${speaker.archetype}`)}
        </ThemedText>
      </View>
      <VoiceDescription voice={voice} isCentered />
      <TraitBars voice={voice} />
      <View style={styles.brand}>
        <Logo size={20} />
        <ThemedText variant="caption" weight="semibold" color="textMuted">
          {t('common:appName')}
        </ThemedText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  poster: { paddingHorizontal: 24, paddingVertical: 20, gap: 12 },
  header: { marginBottom: -4 },
  figure: { alignItems: 'center' },
  name: { marginTop: 12 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
})

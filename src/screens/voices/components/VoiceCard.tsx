import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  RADII,
} from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import type { Voice } from '@/features/voices/voices'
import { formatTime } from '@/i18n/format'

import { Glow } from './Glow'
import { TraitBars } from './TraitBars'
import { VoiceDescription } from './VoiceDescription'
import { VoiceFigure } from './VoiceFigure'

const FIGURE_SIZE = 96

interface VoiceCardProps {
  voice: Voice
  isDisabled: boolean
  onRename: () => void
  onShare: () => void
}

export function VoiceCard({
  voice,
  isDisabled,
  onRename,
  onShare,
}: VoiceCardProps): ReactElement {
  const { t } = useTranslation('voices')
  const colors = useColors()
  const isStacked = useIsTextLarge()
  const { speaker, name, color } = voice
  const measurementTexts = [
    t(`weights.${voice.hasSpeech ? 'voice' : 'sound'}.${speaker.weight}`),
    speaker.medianPitchHz !== null &&
      t('pitch', { hertz: Math.round(speaker.medianPitchHz) }),
    formatTime(voice.durationMs),
  ].filter(Boolean)

  return (
    <View
      testID="voice-card"
      style={[
        styles.card,
        { backgroundColor: colors.elevated, borderColor: colors.border },
        isDisabled && styles.disabled,
      ]}
    >
      <Glow color={color} centerX="84%" centerY="18%" />
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <View style={!isStacked && styles.fill}>
          <Pressable
            role="button"
            aria-label={t('rename', { name })}
            disabled={isDisabled}
            onPress={onRename}
            style={({ pressed }) => [styles.name, pressed && styles.pressed]}
          >
            <View
              testID="voice-color"
              style={[styles.swatch, { backgroundColor: color }]}
            />
            <ThemedText
              variant="label"
              numberOfLines={2}
              style={styles.nameText}
            >
              {name}
            </ThemedText>
            <Icon name="pencil" size={15} color="textMuted" />
          </Pressable>
          <ThemedText
            role="heading"
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`archetypes.${speaker.archetype}`)}
          </ThemedText>
        </View>
        <View style={styles.figure}>
          <VoiceFigure traits={speaker} color={color} size={FIGURE_SIZE} />
        </View>
      </View>
      <VoiceDescription voice={voice} />
      <View style={styles.traits}>
        <TraitBars voice={voice} />
      </View>
      <View style={styles.footer}>
        <ThemedText variant="caption" color="textMuted" style={styles.fill}>
          {measurementTexts.join(' · ')}
        </ThemedText>
        <IconButton
          icon="share"
          size={19}
          color="textMuted"
          label={t('share.label', { name })}
          isDisabled={isDisabled}
          onPress={onShare}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  disabled: { opacity: DISABLED_OPACITY },
  pressed: { opacity: PRESSED_OPACITY },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedHeader: { flexDirection: 'column-reverse', marginBottom: 8 },
  figure: { marginTop: 8 },
  name: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  nameText: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 6 },
  traits: { marginTop: 12 },
  footer: { marginRight: -12, flexDirection: 'row', alignItems: 'center' },
})

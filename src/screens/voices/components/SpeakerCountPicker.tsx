import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'

import { Icon } from '@/components/Icon'
import { MenuSheet } from '@/components/MenuSheet'
import { PressableRow } from '@/components/Row'
import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADII } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import type { SoundAnalysis } from '@/domain/sound'
import { MAX_SPEAKER_COUNT } from '@/domain/speaker'

const SPEAKER_COUNT_OPTIONS = [
  null,
  ...Array.from({ length: MAX_SPEAKER_COUNT }, (_, index) => index + 1),
]

interface SpeakerCountPickerProps {
  analysis: SoundAnalysis
  isDisabled: boolean
  /** Called only for a new choice; null selects automatic counting. */
  onSelect: (speakerCount: number | null) => void
}

export function SpeakerCountPicker({
  analysis: { speakers, requestedSpeakerCount, hasSpeech },
  isDisabled,
  onSelect,
}: SpeakerCountPickerProps): ReactElement {
  const { t } = useTranslation(['voices', 'common'])
  const colors = useColors()
  const [isOpen, setIsOpen] = useState(false)
  const summary = hasSpeech
    ? t('common:voiceCount', { count: speakers.length })
    : t('count.none')

  function selectCount(speakerCount: number | null): void {
    setIsOpen(false)
    if (speakerCount !== requestedSpeakerCount) onSelect(speakerCount)
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('count.label', { summary })}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          styles.button,
          pressed && { backgroundColor: colors.surface },
          isDisabled && styles.disabled,
        ]}
      >
        <ThemedText variant="label" weight="medium" color="accent">
          {summary}
        </ThemedText>
        <Icon name="chevron-down" size={18} color="accent" />
      </Pressable>
      {isOpen && (
        <MenuSheet
          title={t('count.title')}
          subtitle={t('count.subtitle')}
          onClose={() => setIsOpen(false)}
        >
          {SPEAKER_COUNT_OPTIONS.map((count) => (
            <PressableRow
              key={String(count)}
              role="radio"
              aria-checked={count === requestedSpeakerCount}
              title={
                count === null
                  ? t('count.automatic')
                  : t('common:voiceCount', { count })
              }
              onPress={() => selectCount(count)}
            >
              {count === requestedSpeakerCount && (
                <Icon name="check" size={20} color="accent" />
              )}
            </PressableRow>
          ))}
        </MenuSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  disabled: { opacity: DISABLED_OPACITY },
})

import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import { TRIM_STEP_MS, type TrimEdge } from '@/features/export/trim'

import { formatTrimTime } from '../exportTexts'

const REPEAT_INTERVAL_MS = 70
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
/** A screen reader crosses the sound in at most this many whole-second steps. */
const ACCESSIBILITY_STEP_COUNT = 60

interface TrimStepperProps {
  edge: TrimEdge
  timeMs: number
  durationMs: number
  onChange: (timeMs: number) => void
}

/** The time of one trim edge, between buttons that move it by a tenth of a second. */
export function TrimStepper({
  edge,
  timeMs,
  durationMs,
  onChange,
}: TrimStepperProps): ReactElement {
  const { t } = useTranslation('export')
  const coarseStepMs =
    Math.ceil(durationMs / ACCESSIBILITY_STEP_COUNT / 1000) * 1000
  const stepStartMs = Math.floor(timeMs / TRIM_STEP_MS) * TRIM_STEP_MS
  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={t(`trim.${edge}.earlier`)}
        onStep={() => onChange(stepStartMs - TRIM_STEP_MS)}
      />
      <View
        accessible
        role="slider"
        aria-label={t(`trim.${edge}.label`)}
        aria-valuetext={formatTrimTime(timeMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onChange(
            timeMs + (actionName === 'increment' ? coarseStepMs : -coarseStepMs)
          )
        }
        style={styles.time}
      >
        <ThemedText variant="caption" weight="medium" isTabular>
          {formatTrimTime(timeMs)}
        </ThemedText>
      </View>
      <StepButton
        icon="plus"
        label={t(`trim.${edge}.later`)}
        onStep={() => onChange(stepStartMs + TRIM_STEP_MS)}
      />
    </View>
  )
}

interface StepButtonProps {
  icon: 'minus' | 'plus'
  label: string
  /** Repeats while the button is held. */
  onStep: () => void
}

function StepButton({ icon, label, onStep }: StepButtonProps): ReactElement {
  const colors = useColors()
  const [isHeld, setIsHeld] = useState(false)
  const repeatStep = useEffectEvent(onStep)
  useEffect(() => {
    if (!isHeld) return
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isHeld])

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={[styles.disc, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={14} color="textMuted" />
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  time: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
})

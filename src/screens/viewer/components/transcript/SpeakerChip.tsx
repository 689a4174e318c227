import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { Icon } from '@/components/Icon'
import { MIN_TARGET_SIZE, RADII } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import { useIsTextLarge } from '@/components/useIsTextLarge'

import { ColorDots } from '../ColorDots'

interface SpeakerChipProps {
  name: string
  color: string
  isSelected: boolean
  onPress: () => void
}

export function SpeakerChip({
  name,
  color,
  isSelected,
  onPress,
}: SpeakerChipProps): ReactElement {
  const colors = useColors()
  const isTextLarge = useIsTextLarge()
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        {
          flexBasis: isTextLarge ? '100%' : '45%',
          backgroundColor: pressed ? colors.surfacePressed : colors.surface,
          borderColor: isSelected ? color : colors.surface,
        },
      ]}
    >
      <ColorDots colors={[color]} size={10} />
      <ThemedText weight="medium" numberOfLines={1} style={styles.name}>
        {name}
      </ThemedText>
      {isSelected && <Icon name="check" size={16} />}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
  },
  name: { flex: 1 },
})

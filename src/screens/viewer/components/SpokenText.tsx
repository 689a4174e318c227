import type { ReactElement } from 'react'
import { Text } from 'react-native'

import { ThemedText, type ThemedTextProps } from '@/components/ThemedText'
import type { TranscriptLine } from '@/domain/transcript'
import { splitLineText } from '@/features/transcript/lineProgress'

interface SpokenTextProps extends ThemedTextProps {
  line: TranscriptLine
  spokenWordCount: number
  spokenColor: string
}

/** A transcript line whose first `spokenWordCount` words are highlighted. */
export function SpokenText({
  line,
  spokenWordCount,
  spokenColor,
  ...textProps
}: SpokenTextProps): ReactElement {
  const [spoken, remaining] = splitLineText(line, spokenWordCount)
  return (
    <ThemedText {...textProps}>
      <Text style={{ color: spokenColor }}>{spoken}</Text>
      {remaining}
    </ThemedText>
  )
}

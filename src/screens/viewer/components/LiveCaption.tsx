import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { countSpokenWords } from '@/analysis/transcript/lookup'
import { RADII } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import type { SoundAnalysis } from '@/domain/sound'
import type { PlaybackStore } from '@/features/playback/playbackStore'
import { findCaptionLine } from '@/features/transcript/lineProgress'
import { formatSpeakerLabel } from '@/i18n/format'

import { SpokenText } from './SpokenText'

/** An opacity of 70%, as the last two digits of a hex color. */
const PLATE_ALPHA = 'B3'

interface LiveCaptionProps {
  analysis: SoundAnalysis
  playback: PlaybackStore
  speakerColors: readonly string[]
  /** The scene's background, which backs the text where it covers the sculpture. */
  backgroundColor: string
}

export function LiveCaption({
  analysis: { transcript, speakers, hasSpeech },
  playback,
  speakerColors,
  backgroundColor,
}: LiveCaptionProps): ReactElement | null {
  const line = useStore(playback, ({ positionMs, status }) =>
    status === 'ended' ? null : findCaptionLine(transcript.lines, positionMs)
  )
  const spokenWordCount = useStore(playback, ({ positionMs }) =>
    line ? countSpokenWords(line, positionMs) : 0
  )
  if (line === null) return null

  const speaker = speakers[line.speakerIndex]
  const plateColor = backgroundColor + PLATE_ALPHA
  return (
    <View
      style={[
        styles.plate,
        {
          backgroundColor: plateColor,
          boxShadow: `0 0 18px 12px ${plateColor}`,
        },
      ]}
    >
      {speakers.length > 1 && (
        <ThemedText
          variant="badge"
          color="textMuted"
          isCentered
          numberOfLines={1}
        >
          {formatSpeakerLabel(speaker, hasSpeech)}
        </ThemedText>
      )}
      <SpokenText
        line={line}
        spokenWordCount={spokenWordCount}
        spokenColor={speakerColors[speaker.colorIndex]}
        variant="headline"
        color="textMuted"
        isCentered
        numberOfLines={3}
        style={styles.caption}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  plate: {
    marginHorizontal: 16,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.thumbnail,
    alignSelf: 'center',
  },
  caption: { fontSize: 18, lineHeight: 24 },
})

import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { countSpokenWords } from '@/analysis/transcript/lookup'
import { Icon } from '@/components/Icon'
import { RADII, SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import type { TranscriptLine } from '@/domain/transcript'
import type { PlaybackStore } from '@/features/playback/playbackStore'
import { formatTime } from '@/i18n/format'

import { ColorDots } from '../ColorDots'
import { SpokenText } from '../SpokenText'

/** The lowest opacity at which muted text keeps a contrast of 4.5:1. */
const INACTIVE_OPACITY = 0.76

interface TranscriptRowProps {
  line: TranscriptLine
  speakerName: string
  speakerColor: string
  playback: PlaybackStore
  isCurrent: boolean
  isCorrecting: boolean
  onSeek: (line: TranscriptLine) => void
  onCorrect: (line: TranscriptLine) => void
}

export const TranscriptRow = memo(function TranscriptRow({
  line,
  speakerName,
  speakerColor,
  playback,
  isCurrent,
  isCorrecting,
  onSeek,
  onCorrect,
}: TranscriptRowProps): ReactElement {
  const { t } = useTranslation('transcript')
  const colors = useColors()
  const spokenWordCount = useStore(playback, ({ positionMs }) =>
    isCurrent ? countSpokenWords(line, positionMs) : 0
  )
  const heading = { speaker: speakerName, time: formatTime(line.startMs) }

  return (
    <Pressable
      role="button"
      aria-label={t('lineLabel', { ...heading, text: line.text })}
      aria-selected={isCurrent}
      accessibilityHint={t(isCorrecting ? 'correct.hint' : 'seekHint')}
      onPress={() => (isCorrecting ? onCorrect(line) : onSeek(line))}
      onLongPress={() => onCorrect(line)}
      style={({ pressed }) => [
        styles.row,
        !isCurrent && !isCorrecting && styles.inactive,
        pressed && { backgroundColor: colors.surfacePressed },
      ]}
    >
      <View style={styles.heading}>
        <ColorDots colors={[speakerColor]} />
        <ThemedText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.headingText}
        >
          {t('lineHeading', heading)}
        </ThemedText>
        {isCorrecting && <Icon name="pencil" size={15} color="accent" />}
      </View>
      <SpokenText
        line={line}
        spokenWordCount={spokenWordCount}
        spokenColor={speakerColor}
        variant="title"
        color={isCurrent ? 'text' : 'textMuted'}
        style={styles.text}
      />
    </Pressable>
  )
})

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SCREEN_MARGIN / 2,
    paddingHorizontal: SCREEN_MARGIN / 2,
    paddingVertical: 7,
    borderRadius: RADII.thumbnail,
    gap: 1,
  },
  inactive: { opacity: INACTIVE_OPACITY },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headingText: { flex: 1 },
  text: { fontSize: 21, lineHeight: 27 },
})

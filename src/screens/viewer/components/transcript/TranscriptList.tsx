import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { findLineIndex } from '@/analysis/transcript/lookup'
import { Button } from '@/components/Button'
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { SoundAnalysis } from '@/domain/sound'
import type { TranscriptLine } from '@/domain/transcript'
import type { PlaybackStore } from '@/features/playback/playbackStore'
import { useFollowing } from '@/features/transcript/useFollowing'
import { useAccessibilitySetting } from '@/features/viewer/useAccessibilitySetting'
import { formatSpeakerLabel } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

import { EdgeFade } from '../EdgeFade'
import { TranscriptRow } from './TranscriptRow'

/** Where the current line rests, from 0 (top of the list) to 1 (bottom). */
const CURRENT_LINE_POSITION = 0.35

interface TranscriptListProps {
  analysis: SoundAnalysis
  playback: PlaybackStore
  speakerColors: readonly string[]
  isCorrecting: boolean
  onCorrect: (line: TranscriptLine) => void
}

export function TranscriptList({
  analysis: { transcript, speakers, hasSpeech },
  playback,
  speakerColors,
  isCorrecting,
  onCorrect,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation('transcript')
  const { haptics } = useServices()
  const colors = useColors()
  const listRef = useRef<FlashListRef<TranscriptLine>>(null)
  const currentIndex = useStore(playback, ({ positionMs }) =>
    findLineIndex(transcript.lines, positionMs)
  )
  const isPlaying = useStore(playback, ({ status }) => status === 'playing')
  const { isFollowing, beginDrag, endDrag, resumeFollowing } =
    useFollowing(isPlaying)
  const isScreenReaderOn = useAccessibilitySetting('screenReader')
  const isMotionReduced = useAccessibilitySetting('reduceMotion')
  const [initialIndex] = useState(Math.max(currentIndex - 1, 0))
  const [isLoaded, setIsLoaded] = useState(false)
  // Measuring rows moves the current one, so a new height scrolls again.
  const [contentHeight, setContentHeight] = useState(0)

  // Scrolling would move the line that is being chosen or read aloud.
  const shouldScroll =
    isLoaded && isFollowing && !isCorrecting && !isScreenReaderOn
  useEffect(() => {
    if (!shouldScroll) return
    void listRef.current?.scrollToIndex({
      index: Math.max(currentIndex, 0),
      viewPosition: CURRENT_LINE_POSITION,
      animated: !isMotionReduced,
    })
  }, [currentIndex, contentHeight, shouldScroll, isMotionReduced])

  const seekToLine = useCallback(
    (line: TranscriptLine) => {
      haptics.playEffect('selection')
      playback.getState().seek(line.startMs)
      resumeFollowing()
    },
    [haptics, playback, resumeFollowing]
  )

  return (
    <View style={styles.frame}>
      <FlashList
        ref={listRef}
        data={transcript.lines}
        keyExtractor={(line) => line.id}
        initialScrollIndex={initialIndex}
        onLoad={() => setIsLoaded(true)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScrollBeginDrag={beginDrag}
        onScrollEndDrag={endDrag}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
        renderItem={({ item: line, index }) => {
          const speaker = speakers[line.speakerIndex]
          return (
            <TranscriptRow
              line={line}
              speakerName={formatSpeakerLabel(speaker, hasSpeech)}
              speakerColor={speakerColors[speaker.colorIndex]}
              playback={playback}
              isCurrent={index === currentIndex}
              isCorrecting={isCorrecting}
              onSeek={seekToLine}
              onCorrect={onCorrect}
            />
          )
        }}
      />
      <EdgeFade edge="top" color={colors.elevated} style={styles.topFade} />
      <EdgeFade edge="bottom" color={colors.elevated} style={styles.endFade} />
      {!isFollowing && !isCorrecting && (
        <Button
          label={t('follow')}
          icon="locate-fixed"
          variant="secondary"
          isCompact
          onPress={resumeFollowing}
          style={styles.follow}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingTop: 4, paddingBottom: 24 },
  topFade: { height: 12 },
  endFade: { height: 28 },
  follow: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: 8,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
})

import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import type { Sound, SoundAnalysis } from '@/domain/sound'
import type { TranscriptLine } from '@/domain/transcript'
import type { PlaybackStore } from '@/features/playback/playbackStore'

import type { SheetProps } from '../sheets/SceneSheet'
import { Transport } from '../Transport'
import { CorrectionDialog } from './CorrectionDialog'
import { MissingTranscript } from './MissingTranscript'
import { ShareMenu } from './ShareMenu'
import { TranscriptList } from './TranscriptList'

interface TranscriptSheetProps extends SheetProps {
  sound: Sound
  analysis: SoundAnalysis
  playback: PlaybackStore
  speakerColors: readonly string[]
}

export function TranscriptSheet({
  sound,
  analysis,
  playback,
  speakerColors,
  onClose,
  onHeightChange,
}: TranscriptSheetProps): ReactElement {
  const { t } = useTranslation(['transcript', 'common'])
  const isTextLarge = useIsTextLarge()
  const [isCorrecting, setIsCorrecting] = useState(false)
  const [isSharing, setIsSharing] = useState(false)
  const [correctedLine, setCorrectedLine] = useState<TranscriptLine | null>(
    null
  )
  const { status, lines } = analysis.transcript
  const hasLines = lines.length > 0
  const soundProps = { analysis, playback, speakerColors }

  const openCorrection = useCallback(
    (line: TranscriptLine) => {
      playback.getState().pause()
      setCorrectedLine(line)
    },
    [playback]
  )

  const actions =
    isCorrecting && hasLines ? (
      <Button
        label={t('common:done')}
        variant="plain"
        isCompact
        onPress={() => setIsCorrecting(false)}
      />
    ) : (
      <>
        {hasLines && (
          <>
            <IconButton
              icon="pencil"
              size={20}
              label={t('correct.action')}
              onPress={() => setIsCorrecting(true)}
            />
            <IconButton
              icon="share"
              size={20}
              label={t('share.action')}
              onPress={() => setIsSharing(true)}
            />
          </>
        )}
        <IconButton
          icon="chevron-down"
          label={t('common:close')}
          color="textMuted"
          onPress={onClose}
        />
      </>
    )

  return (
    <BottomSheet
      title={t(isCorrecting && hasLines ? 'correct.instruction' : 'title')}
      actions={actions}
      onClose={onClose}
      onHeightChange={onHeightChange}
      style={
        isTextLarge
          ? styles.tallSheet
          : [styles.sheet, hasLines && styles.listSheet]
      }
    >
      {hasLines ? (
        <TranscriptList
          {...soundProps}
          isCorrecting={isCorrecting}
          onCorrect={openCorrection}
        />
      ) : (
        <MissingTranscript
          soundId={sound.id}
          reason={status === 'ready' ? 'no_words' : status}
        />
      )}
      <Transport {...soundProps} />
      {correctedLine && (
        <CorrectionDialog
          soundId={sound.id}
          analysis={analysis}
          line={correctedLine}
          speakerColors={speakerColors}
          onClose={() => setCorrectedLine(null)}
        />
      )}
      {isSharing && (
        <ShareMenu
          sound={sound}
          analysis={analysis}
          onClose={() => setIsSharing(false)}
        />
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  sheet: { minHeight: 350, maxHeight: '67%' },
  listSheet: { height: '52%' },
  tallSheet: { height: '75%' },
})

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Dialog, dialogStyles } from '@/components/Dialog'
import { FieldError } from '@/components/FieldError'
import { TextField } from '@/components/TextField'
import { ThemedText } from '@/components/ThemedText'
import type { SoundAnalysis } from '@/domain/sound'
import type { TranscriptLine } from '@/domain/transcript'
import { useAppInstance } from '@/features/launch/appInstance'
import { correctLine } from '@/features/library/soundEditing'
import { formatSpeakerLabel, formatTime } from '@/i18n/format'

import { SpeakerChip } from './SpeakerChip'

const MAX_LINE_LENGTH = 300

interface CorrectionDialogProps {
  soundId: string
  analysis: SoundAnalysis
  line: TranscriptLine
  speakerColors: readonly string[]
  onClose: () => void
}

export function CorrectionDialog({
  soundId,
  analysis: { speakers, hasSpeech },
  line,
  speakerColors,
  onClose,
}: CorrectionDialogProps): ReactElement {
  const { t } = useTranslation(['transcript', 'common'])
  const app = useAppInstance()
  const [text, setText] = useState(line.text)
  const [speakerIndex, setSpeakerIndex] = useState(line.speakerIndex)
  const [phase, setPhase] = useState<
    'editing' | 'saving' | 'failed' | 'discarding'
  >('editing')
  const isBlank = text.trim() === ''

  async function saveCorrection(): Promise<void> {
    setPhase('saving')
    const result = await correctLine(app, soundId, line.id, {
      text,
      speakerIndex,
    })
    if (result.ok) {
      onClose()
    } else {
      setPhase('failed')
    }
  }

  function requestClose(): void {
    if (text === line.text && speakerIndex === line.speakerIndex) {
      onClose()
    } else {
      setPhase('discarding')
    }
  }

  // Both phases render the same Dialog: iOS cannot swap two modals at once.
  if (phase === 'discarding') {
    return (
      <Dialog
        title={t('correct.discardTitle')}
        onClose={() => setPhase('editing')}
        actions={
          <>
            <Button
              label={t('correct.keepEditing')}
              variant="neutral"
              onPress={() => setPhase('editing')}
              style={dialogStyles.action}
            />
            <Button
              label={t('correct.discard')}
              variant="destructive"
              onPress={onClose}
              style={dialogStyles.action}
            />
          </>
        }
      />
    )
  }

  return (
    <Dialog
      title={t('correct.title', { time: formatTime(line.startMs) })}
      onClose={requestClose}
      actions={
        <>
          <Button
            label={t('common:cancel')}
            variant="neutral"
            onPress={requestClose}
            style={dialogStyles.action}
          />
          <Button
            label={t(isBlank ? 'correct.removeLine' : 'common:save')}
            variant={isBlank ? 'destructive' : 'primary'}
            isBusy={phase === 'saving'}
            onPress={() => void saveCorrection()}
            style={dialogStyles.action}
          />
        </>
      }
    >
      <ThemedText aria-hidden variant="caption" color="textMuted">
        {t('correct.text')}
      </ThemedText>
      <TextField
        label={t('correct.text')}
        value={text}
        maxLength={MAX_LINE_LENGTH}
        multiline
        autoFocus
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={setText}
        style={styles.text}
      />
      {speakers.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('correct.speaker')}
          style={styles.speakers}
        >
          {speakers.map((speaker) => (
            <SpeakerChip
              key={speaker.index}
              name={formatSpeakerLabel(speaker, hasSpeech)}
              color={speakerColors[speaker.colorIndex]}
              isSelected={speaker.index === speakerIndex}
              onPress={() => setSpeakerIndex(speaker.index)}
            />
          ))}
        </View>
      )}
      {phase === 'failed' && <FieldError message={t('common:saveFailed')} />}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  text: { minHeight: 68, maxHeight: 140, textAlignVertical: 'top' },
  speakers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
})

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { Notice } from '@/components/Notice'
import { RenameDialog } from '@/components/RenameDialog'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SCREEN_MARGIN } from '@/components/theme'
import { useBottomMargin } from '@/components/useBottomMargin'
import { useAppInstance } from '@/features/launch/appInstance'
import type { LoadedSound } from '@/features/library/loadedSounds'
import { renameSpeaker } from '@/features/library/soundEditing'
import { MAX_SPEAKER_LABEL_LENGTH } from '@/features/library/userText'
import { useSpeakerCountChange } from '@/features/voices/useSpeakerCountChange'
import { listVoices, type Voice } from '@/features/voices/voices'

import { ShareCardSheet } from './ShareCardSheet'
import { SpeakerCountPicker } from './SpeakerCountPicker'
import { SpeakerCountStatus } from './SpeakerCountStatus'
import { TraitGuide } from './TraitGuide'
import { VoiceCard } from './VoiceCard'

interface LoadedVoicesProps {
  loadedSound: LoadedSound
  onBack: () => void
}

export function LoadedVoices({
  loadedSound: { sound, analysis, viewState },
  onBack,
}: LoadedVoicesProps): ReactElement {
  const { t } = useTranslation('voices')
  const app = useAppInstance()
  const bottomMargin = useBottomMargin()
  const change = useSpeakerCountChange(sound.id)
  const [renamedVoice, setRenamedVoice] = useState<Voice>()
  const [sharedVoice, setSharedVoice] = useState<Voice>()

  const voices = listVoices(analysis, viewState.paletteIndex)
  const hasFewerVoices =
    analysis.hasSpeech && voices.length < (analysis.requestedSpeakerCount ?? 0)

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={onBack}>
        <SpeakerCountPicker
          analysis={analysis}
          isDisabled={change.isBusy}
          onSelect={(speakerCount) => void change.startChange(speakerCount)}
        />
      </ScreenHeader>
      <SpeakerCountStatus change={change} />
      <ScrollView
        contentContainerStyle={[styles.list, { paddingBottom: bottomMargin }]}
      >
        {!analysis.hasSpeech && (
          <Notice
            icon="music"
            message={t(
              analysis.requestedSpeakerCount === null
                ? 'noSpeech'
                : 'count.noneFound'
            )}
          />
        )}
        {hasFewerVoices && (
          <Notice
            icon="info"
            message={t('count.fewerFound', { count: voices.length })}
          />
        )}
        {voices.map((voice) => (
          <VoiceCard
            key={voice.speaker.index}
            voice={voice}
            isDisabled={change.progress !== null}
            onRename={() => setRenamedVoice(voice)}
            onShare={() => setSharedVoice(voice)}
          />
        ))}
        <TraitGuide hasTwoVoices={voices.length === 2} />
      </ScrollView>

      {renamedVoice && (
        <RenameDialog
          title={t('renameTitle')}
          initialName={renamedVoice.name}
          maxLength={MAX_SPEAKER_LABEL_LENGTH}
          onSave={(name) =>
            renameSpeaker(app, sound.id, renamedVoice.speaker.index, name).ok
          }
          onClose={() => setRenamedVoice(undefined)}
        />
      )}
      {sharedVoice && (
        <ShareCardSheet
          soundId={sound.id}
          voice={sharedVoice}
          onClose={() => setSharedVoice(undefined)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 14 },
})

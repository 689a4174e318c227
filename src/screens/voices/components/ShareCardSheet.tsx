import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { ModalBackdrop } from '@/components/ModalBackdrop'
import { Notice } from '@/components/Notice'
import { RADII, SCREEN_MARGIN } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { shareVoiceCard } from '@/features/voices/shareVoiceCard'
import type { Voice } from '@/features/voices/voices'
import { useServices } from '@/services/ServicesContext'

import { VoicePoster } from './VoicePoster'

interface ShareCardSheetProps {
  soundId: string
  voice: Voice
  onClose: () => void
}

/** Previews the image before it is shared. */
export function ShareCardSheet({
  soundId,
  voice,
  onClose,
}: ShareCardSheetProps): ReactElement {
  const { t } = useTranslation(['voices', 'common'])
  const services = useServices()
  const colors = useColors()
  const poster = useRef<View>(null)
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle')

  async function shareImage(): Promise<void> {
    setStatus('sharing')
    const result = await shareVoiceCard(
      services,
      soundId,
      voice.speaker,
      poster
    )
    setStatus(result.ok ? 'idle' : 'failed')
  }

  return (
    <ModalBackdrop onClose={onClose} onBackdropPress={onClose}>
      <BottomSheet
        title={t('share.title')}
        onClose={onClose}
        actions={
          <IconButton
            icon="x"
            label={t('common:close')}
            color="textMuted"
            onPress={onClose}
          />
        }
      >
        <ScrollView alwaysBounceVertical={false}>
          <View style={[styles.frame, { borderColor: colors.border }]}>
            <VoicePoster ref={poster} voice={voice} />
          </View>
        </ScrollView>
        <View style={styles.footer}>
          {status === 'failed' && (
            <Notice
              icon="triangle-alert"
              tone="warning"
              message={t('share.failure')}
            />
          )}
          <Button
            label={t('share.action')}
            icon="share"
            isBusy={status === 'sharing'}
            onPress={() => void shareImage()}
          />
        </View>
      </BottomSheet>
    </ModalBackdrop>
  )
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 8 },
})

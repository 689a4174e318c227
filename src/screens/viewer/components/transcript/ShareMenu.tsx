import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MenuSheet } from '@/components/MenuSheet'
import { PressableRow, Row } from '@/components/Row'
import { useAnnouncement } from '@/components/useAnnouncement'
import type { Sound, SoundAnalysis } from '@/domain/sound'
import {
  shareTranscript,
  type TranscriptFormat,
} from '@/features/transcript/shareTranscript'
import { useServices } from '@/services/ServicesContext'

interface ShareMenuProps {
  sound: Sound
  analysis: SoundAnalysis
  onClose: () => void
}

export function ShareMenu({
  sound,
  analysis,
  onClose,
}: ShareMenuProps): ReactElement {
  const { t } = useTranslation('transcript')
  const services = useServices()
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle')

  useAnnouncement(status === 'failed' ? t('share.failed') : null)

  // The menu closes last: iOS presents no share sheet from a closing modal.
  async function shareAs(format: TranscriptFormat): Promise<void> {
    if (status === 'sharing') return
    setStatus('sharing')
    const result = await shareTranscript(services, sound, analysis, format)
    if (result.ok) {
      onClose()
    } else {
      setStatus('failed')
    }
  }

  return (
    <MenuSheet title={t('share.action')} onClose={onClose}>
      <PressableRow
        icon="text"
        title={t('share.text')}
        description={t('share.textDescription')}
        onPress={() => void shareAs('text')}
      />
      <PressableRow
        icon="captions"
        title={t('share.srt')}
        description={t('share.srtDescription')}
        onPress={() => void shareAs('srt')}
      />
      {status === 'failed' && (
        <Row icon="triangle-alert" color="warning" title={t('share.failed')} />
      )}
    </MenuSheet>
  )
}

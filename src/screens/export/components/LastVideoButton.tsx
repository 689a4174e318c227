import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Dialog, dialogStyles } from '@/components/Dialog'
import { IconButton } from '@/components/IconButton'
import {
  createVideoMedia,
  type StoredVideo,
} from '@/features/export/storedVideos'
import { formatByteCount } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

import { formatVideoSize } from '../exportTexts'
import { DeliveryActions } from './DeliveryActions'

/**
 * Offers an earlier video again. iOS restarts the app when the user grants
 * access to Photos in Settings, which would otherwise cost the video.
 */
export function LastVideoButton({
  video,
}: {
  video: StoredVideo
}): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const services = useServices()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="history"
        size={20}
        label={t('lastVideo.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('lastVideo.title')}
          message={t('lastVideo.summary', {
            size: formatVideoSize(video.job),
            fps: video.job.fps,
            byteCount: formatByteCount(video.byteCount, services.localization),
          })}
          onClose={() => setIsOpen(false)}
          actions={
            <Button
              label={t('common:close')}
              variant="neutral"
              onPress={() => setIsOpen(false)}
              style={dialogStyles.action}
            />
          }
        >
          <DeliveryActions media={createVideoMedia(services, video)} />
        </Dialog>
      )}
    </>
  )
}

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Notice } from '@/components/Notice'
import { BUTTON_HEIGHT } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import {
  type DeliveryOutcome,
  type ExportedMedia,
  saveToPhotos,
  shareMedia,
} from '@/features/export/deliverMedia'
import { useServices } from '@/services/ServicesContext'

type Action = 'save' | 'share'

interface DeliveryActionsProps {
  media: ExportedMedia
  /** Changes when `media` shows something else, which is not saved yet. */
  contentKey?: string
}

/** Save to Photos and Share, with the reason if either fails. */
export function DeliveryActions({
  media,
  contentKey = '',
}: DeliveryActionsProps): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const services = useServices()
  const [pendingAction, setPendingAction] = useState<Action>()
  const [outcome, setOutcome] = useState<DeliveryOutcome>()
  const [savedKey, setSavedKey] = useState<string>()
  const isSaved = savedKey === contentKey

  async function deliverMedia(action: Action): Promise<void> {
    if (pendingAction) return
    setPendingAction(action)
    const result = await (action === 'save' ? saveToPhotos : shareMedia)(
      services,
      media
    )
    setPendingAction(undefined)
    setOutcome(result)
    if (result !== 'saved') return
    setSavedKey(contentKey)
    services.haptics.playEffect('success')
    AccessibilityInfo.announceForAccessibility(t('delivery.saved'))
  }

  return (
    <View style={styles.column}>
      {outcome && outcome !== 'saved' && outcome !== 'shared' && (
        <Notice
          icon={outcome === 'denied' ? 'image-off' : 'triangle-alert'}
          tone="warning"
          message={t(`delivery.${outcome}`)}
        />
      )}
      {outcome === 'denied' && (
        <Button
          label={t('common:openSettings')}
          icon="settings"
          variant="neutral"
          isCompact
          onPress={() => void services.permissions.openSystemSettings()}
        />
      )}
      <View style={styles.row}>
        {isSaved ? (
          <View accessible style={[styles.save, styles.saved]}>
            <Icon name="check" size={21} color="success" />
            <ThemedText variant="headline" style={styles.savedText}>
              {t('delivery.saved')}
            </ThemedText>
          </View>
        ) : (
          <Button
            label={t('delivery.save')}
            icon="download"
            isBusy={pendingAction === 'save'}
            onPress={() => void deliverMedia('save')}
            style={styles.save}
          />
        )}
        <Button
          label={t('common:share')}
          icon="share"
          variant="secondary"
          isBusy={pendingAction === 'share'}
          onPress={() => void deliverMedia('share')}
          style={styles.share}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  save: { flexGrow: 5, maxWidth: '100%', paddingHorizontal: 12 },
  saved: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  savedText: { flexShrink: 1 },
  share: { flexGrow: 1, paddingHorizontal: 12 },
})

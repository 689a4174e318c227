import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useBottomMargin } from '@/components/useBottomMargin'
import { useColors } from '@/components/useColors'
import { MAX_DURATION_MS } from '@/domain/sound'
import type { CaptureSession } from '@/features/capture/captureSession'
import type { CaptureState } from '@/features/capture/captureState'
import { englishCatalog } from '@/i18n/resources'
import { formatTime } from '@/i18n/format'
import { selectKey } from '@/i18n/selectKey'

import { LevelMeter } from './LevelMeter'
import { RecordingGlow } from './RecordingGlow'

interface RecorderViewProps {
  state: CaptureState
  session: CaptureSession
  onCancel: () => void
}

export function RecorderView({
  state,
  session,
  onCancel,
}: RecorderViewProps): ReactElement {
  const { t } = useTranslation('capture')
  const colors = useColors()
  const marginBottom = useBottomMargin()
  const phase = selectKey(englishCatalog.capture.phases, state.phase, 'saving')
  // Announcing the start would be recorded by the microphone.
  useAnnouncement(phase === 'paused' ? t('phases.paused') : null)
  const isRecording = phase === 'recording'
  const isPaused = phase === 'paused'
  const isActive = isRecording || isPaused
  const statusColor = isRecording ? 'recording' : 'textMuted'

  return (
    <Screen background={<RecordingGlow isVisible={isRecording} />}>
      <ScreenHeader onCancel={onCancel} />
      <View style={styles.content}>
        <View style={styles.status}>
          <View
            style={[styles.dot, { backgroundColor: colors[statusColor] }]}
          />
          <ThemedText variant="headline" color={statusColor}>
            {t(`phases.${phase}`)}
          </ThemedText>
        </View>
        <ThemedText role="timer" variant="timer" isTabular isCentered>
          {formatTime(state.elapsedMs).padStart('00:00'.length, '0')}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted" isCentered>
          {t('limit', { time: formatTime(MAX_DURATION_MS) })}
        </ThemedText>
        <LevelMeter
          levels={state.levels}
          color={isRecording ? colors.recordingSolid : colors.textMuted}
        />
      </View>
      <View style={[styles.actions, { marginBottom }]}>
        <Button
          label={t(isPaused ? 'resume' : 'pause')}
          icon={isPaused ? 'mic' : 'pause'}
          variant={isRecording ? 'raised' : 'neutral'}
          isDisabled={!isActive}
          onPress={isPaused ? session.resume : session.pause}
          style={styles.action}
        />
        <Button
          label={t('stop')}
          icon="circle-stop"
          variant="destructive"
          isDisabled={phase === 'starting'}
          isBusy={phase === 'saving'}
          onPress={() => void session.stop()}
          style={styles.action}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: '18%',
    justifyContent: 'center',
    gap: 6,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  actions: { paddingHorizontal: 20, flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
})

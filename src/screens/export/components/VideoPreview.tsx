import { type ReactElement, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/Icon'
import { FIXED_COLORS, PRESSED_OPACITY } from '@/components/theme'
import {
  createTrimFrameSource,
  stopPlaybackAt,
  toggleTrimPlayback,
} from '@/features/export/trimPlayback'
import type { ExportSession } from '@/features/export/useExportSession'

import { FramePreview } from './FramePreview'

const BADGE_SIZE = 32

interface VideoPreviewProps {
  session: ExportSession
}

/** Shows the frame at the playback position; a tap plays the trimmed range. */
export function VideoPreview({
  session: { composition, options, playback },
}: VideoPreviewProps): ReactElement {
  const { t } = useTranslation('export')
  const { trimStartMs: startMs, trimEndMs: endMs, angle } = options
  const isPlaying = useStore(playback, ({ status }) => status === 'playing')
  const frameSource = useMemo(
    () => createTrimFrameSource(playback, { startMs, endMs }, angle),
    [playback, startMs, endMs, angle]
  )
  useEffect(() => stopPlaybackAt(playback, endMs), [playback, endMs])

  return (
    <FramePreview
      composition={composition}
      aspect={options.aspect}
      frameSource={frameSource}
    >
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'pausePreview' : 'playPreview')}
        onPress={() => toggleTrimPlayback(playback, { startMs, endMs })}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && styles.pressed,
        ]}
      >
        <View
          style={[
            styles.badge,
            options.aspect === '9:16'
              ? styles.belowSubtitles
              : styles.aboveSubtitles,
          ]}
        >
          <Icon
            name={isPlaying ? 'pause' : 'play'}
            size={15}
            tint={FIXED_COLORS.white}
          />
        </View>
      </Pressable>
    </FramePreview>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 8,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
    borderColor: FIXED_COLORS.pictureOutline,
    backgroundColor: FIXED_COLORS.pictureBadge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  belowSubtitles: { bottom: 8 },
  aboveSubtitles: { top: 8 },
  pressed: { opacity: PRESSED_OPACITY },
})

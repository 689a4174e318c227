import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStore } from 'zustand'

import { Icon } from '@/components/Icon'
import { PRESSED_OPACITY, SCREEN_MARGIN } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { PlaybackState } from '@/features/playback/playbackStore'

import { Scrubber, type ScrubberProps } from './Scrubber'

const BUTTON_SIZE = 52

/** Filled shapes in a 24-unit box; the icon font has only outlines. */
const GLYPH_PATHS = {
  play: 'M8 5.2v13.6L19.2 12z',
  pause: 'M6.5 5.5h2.6v13H6.5zM14.9 5.5h2.6v13h-2.6z',
}

function selectAction({ status }: PlaybackState): 'play' | 'pause' | 'replay' {
  if (status === 'ended') return 'replay'
  return status === 'playing' ? 'pause' : 'play'
}

export function Transport(props: ScrubberProps): ReactElement {
  const { t } = useTranslation('viewer')
  const colors = useColors()
  const action = useStore(props.playback, selectAction)
  const { play, pause } = props.playback.getState()

  return (
    <View style={styles.transport}>
      <Pressable
        role="button"
        aria-label={t(action)}
        onPress={action === 'pause' ? pause : play}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors.text },
          pressed && styles.pressed,
        ]}
      >
        {action === 'replay' ? (
          <Icon name="rotate-ccw" size={24} color="background" />
        ) : (
          <Svg width={24} height={24} viewBox="0 0 24 24">
            <Path
              d={GLYPH_PATHS[action]}
              fill={colors.background}
              stroke={colors.background}
              strokeWidth={2.6}
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </Pressable>
      <Scrubber {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  transport: {
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
})

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import { FIXED_COLORS } from '@/components/theme'
import type { SoundAnalysis } from '@/domain/sound'
import { useIsScreenVisible } from '@/features/playback/usePlayback'
import type { SceneInsets } from '@/features/scene/frameSource'
import { SceneCanvas } from '@/features/scene/SceneCanvas'
import type { CameraGestures } from '@/features/scene/useCameraGestures'
import { describeScene } from '@/features/viewer/describeScene'
import { useViewerFrames } from '@/features/viewer/useViewerFrames'
import type { ViewerSession } from '@/features/viewer/useViewerSession'

/** One screen reader action equals a drag by this many points. */
const TURN_DISTANCE = 65
const ZOOM_FACTOR = 1.3
const INDICATOR_SIZE = 44
const CAMERA_ACTIONS = ['turnLeft', 'turnRight', 'zoomIn', 'zoomOut'] as const

interface StageProps {
  session: ViewerSession
  analysis: SoundAnalysis
  insets: SceneInsets
  gesture: CameraGestures['gesture']
}

/** The full-screen scene, with its gestures and its spoken description. */
export function Stage({
  session,
  analysis,
  insets,
  gesture,
}: StageProps): ReactElement {
  const { t } = useTranslation('viewer')
  const { scene, viewState, playback, camera, layer } = session
  const { frameSource, onFrame } = useViewerFrames(session, insets)
  const isVisible = useIsScreenVisible()
  const isFinished = useStore(playback, ({ status }) => status === 'ended')

  function moveCamera(actionName: string): void {
    const { orbitBy, zoomBy } = camera.getState()
    if (actionName === 'turnLeft') orbitBy(-TURN_DISTANCE, 0)
    if (actionName === 'turnRight') orbitBy(TURN_DISTANCE, 0)
    if (actionName === 'zoomIn') zoomBy(ZOOM_FACTOR)
    if (actionName === 'zoomOut') zoomBy(1 / ZOOM_FACTOR)
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SceneCanvas
          scene={scene}
          frameSource={frameSource}
          grain={viewState.grain}
          bloom={viewState.bloom}
          isActive={isVisible}
          onFrame={onFrame}
          style={StyleSheet.absoluteFill}
        />
        <View
          accessible
          role="img"
          aria-label={describeScene({
            analysis,
            viewState,
            layerTitle: layer?.sound.title,
            isFinished,
          })}
          accessibilityActions={CAMERA_ACTIONS.map((name) => ({
            name,
            label: t(`camera.${name}`),
          }))}
          onAccessibilityAction={(event) =>
            moveCamera(event.nativeEvent.actionName)
          }
          style={[StyleSheet.absoluteFill, insets]}
        />
        {session.isBuildingScene && (
          <View aria-hidden style={[styles.indicatorArea, insets]}>
            <ActivityIndicator
              color={FIXED_COLORS.white}
              style={styles.indicator}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  indicatorArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: INDICATOR_SIZE / 2,
    backgroundColor: FIXED_COLORS.pictureBadge,
  },
})

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { HEADER_HEIGHT, ScreenHeader } from '@/components/ScreenHeader'
import { ColorSchemeContext } from '@/components/useColors'
import type { LoadedSound } from '@/features/library/loadedSounds'
import { useCameraGestures } from '@/features/scene/useCameraGestures'
import { useAccessibilitySetting } from '@/features/viewer/useAccessibilitySetting'
import { useControlsVisibility } from '@/features/viewer/useControlsVisibility'
import { useViewerSession } from '@/features/viewer/useViewerSession'
import type { ScreenProps } from '@/navigation/routes'

import { useSheet } from '../useSheet'
import { BottomControls, CAPTION_DROP } from './BottomControls'
import { EdgeFade } from './EdgeFade'
import { FadingView } from './FadingView'
import { SceneBar } from './SceneBar'
import { ViewerSheet } from './sheets/ViewerSheet'
import { Stage } from './Stage'
import { ViewerNotice } from './ViewerNotice'

/** The heights at the default text size, used until they are measured. */
const INITIAL_TOP_HEIGHT = 96
const INITIAL_BOTTOM_HEIGHT = 160
const CAPTION_HEIGHT = 48
const TOP_FADE_EXTRA_HEIGHT = 48

interface SoundViewerProps {
  loaded: LoadedSound
  navigation: ScreenProps<'Viewer'>['navigation']
}

export function SoundViewer({
  loaded,
  navigation,
}: SoundViewerProps): ReactElement {
  const { t } = useTranslation('viewer')
  const { sound, analysis } = loaded
  const session = useViewerSession(loaded)
  const { scene, playback, camera } = session
  const [sheetName, setSheetName] = useSheet()
  const hasSheet = sheetName !== null

  const isPlaying = useStore(playback, ({ status }) => status === 'playing')
  const isScreenReaderOn = useAccessibilitySetting('screenReader')
  const { areControlsVisible, toggleControls } = useControlsVisibility(
    isPlaying && !hasSheet && !isScreenReaderOn
  )
  const { gesture, releaseCamera } = useCameraGestures(camera, toggleControls)
  const isSceneBarVisible = areControlsVisible && !hasSheet
  const isHeaderVisible = isSceneBarVisible || sheetName === 'transcript'

  const safeTop = useSafeAreaInsets().top
  const [topHeight, setTopHeight] = useState(INITIAL_TOP_HEIGHT)
  const [bottomHeight, setBottomHeight] = useState(INITIAL_BOTTOM_HEIGHT)
  const [sheetHeight, setSheetHeight] = useState(INITIAL_BOTTOM_HEIGHT)
  const headerHeight = isHeaderVisible ? HEADER_HEIGHT : 0
  const captionTop =
    bottomHeight + CAPTION_HEIGHT - (areControlsVisible ? 0 : CAPTION_DROP)
  const insets = {
    top: safeTop + (isSceneBarVisible ? topHeight : headerHeight),
    bottom: hasSheet ? sheetHeight : captionTop,
  }

  function openExport(): void {
    session.flushViewState()
    const { isUserControlled, angle } = camera.getState()
    navigation.navigate('Export', {
      soundId: sound.id,
      viewpoint: {
        timeMs: playback.getState().readClockMs(),
        angle: isUserControlled ? angle : null,
      },
    })
  }

  return (
    <ColorSchemeContext value={scene.hasPaperBackground ? 'light' : 'dark'}>
      <Screen
        background={
          <>
            <Stage
              session={session}
              analysis={analysis}
              insets={insets}
              gesture={gesture}
            />
            <FadingView
              isVisible={isHeaderVisible}
              style={StyleSheet.absoluteFill}
            >
              <EdgeFade
                edge="top"
                color={scene.backgroundColor}
                style={{
                  height: safeTop + HEADER_HEIGHT + TOP_FADE_EXTRA_HEIGHT,
                }}
              />
            </FadingView>
          </>
        }
      >
        <View
          onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
          style={styles.top}
        >
          <FadingView isVisible={isHeaderVisible}>
            <ScreenHeader
              title={sound.title}
              backColor="text"
              onBack={() => navigation.pop()}
            >
              <Button
                label={t('export')}
                icon="share"
                isCompact
                onPress={openExport}
                style={styles.export}
              />
            </ScreenHeader>
          </FadingView>
          <FadingView isVisible={isSceneBarVisible}>
            <SceneBar
              visualization={session.viewState.visualization}
              camera={camera}
              onOpenPicker={() => setSheetName('picker')}
              onReleaseCamera={releaseCamera}
            />
            <ViewerNotice
              session={session}
              speakerCount={analysis.speakers.length}
            />
          </FadingView>
        </View>
        <BottomControls
          session={session}
          analysis={analysis}
          isVisible={isSceneBarVisible}
          isCaptionVisible={!hasSheet}
          onHeightChange={setBottomHeight}
          onSelectTool={(name) =>
            name === 'voices'
              ? navigation.navigate('Voices', { soundId: sound.id })
              : setSheetName(name)
          }
        />
        {hasSheet && (
          <ColorSchemeContext value="dark">
            <ViewerSheet
              name={sheetName}
              loaded={loaded}
              session={session}
              onClose={() => setSheetName(null)}
              onHeightChange={setSheetHeight}
            />
          </ColorSchemeContext>
        )}
      </Screen>
    </ColorSchemeContext>
  )
}

const styles = StyleSheet.create({
  top: { pointerEvents: 'box-none' },
  export: { marginRight: 12 },
})

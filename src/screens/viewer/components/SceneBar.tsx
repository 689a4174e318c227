import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/Icon'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import type { VisualizationId } from '@/domain/viewState'
import type { CameraStore } from '@/features/scene/cameraStore'

import { Pill } from './Pill'
import { findVisualizationGroup } from './sheets/visualizationCatalog'

const MAX_TEXT_SCALE = 1.4

interface SceneBarProps {
  visualization: VisualizationId
  camera: CameraStore
  onOpenPicker: () => void
  onReleaseCamera: () => void
}

/** Names the visualization, and offers the camera back to the director. */
export function SceneBar({
  visualization,
  camera,
  onOpenPicker,
  onReleaseCamera,
}: SceneBarProps): ReactElement {
  const { t } = useTranslation(['viewer', 'scene'])
  const isUserControlled = useStore(camera, (state) => state.isUserControlled)
  const name = t(`scene:visualizations.${visualization}`)
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE }

  return (
    <View style={styles.bar}>
      <Pill
        label={t('picker.current', { name })}
        onPress={onOpenPicker}
        style={styles.shrinkable}
      >
        <ThemedText {...textProps} variant="caption" color="textMuted">
          {t(`picker.groups.${findVisualizationGroup(visualization)}`)}
        </ThemedText>
        <ThemedText {...textProps} variant="label" style={styles.shrinkable}>
          {name}
        </ThemedText>
        <Icon name="chevron-down" size={16} />
      </Pill>
      {isUserControlled && (
        <Pill label={t('camera.release')} onPress={onReleaseCamera}>
          <Icon name="video" size={16} color="accent" />
          <ThemedText {...textProps} variant="caption" weight="medium">
            {t('camera.auto')}
          </ThemedText>
        </Pill>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -4,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  shrinkable: { flexShrink: 1 },
})

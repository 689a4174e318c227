import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { RADII, SCREEN_MARGIN } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { ExportAspect } from '@/domain/exportJob'
import type { Composition } from '@/features/export/framePainter'
import { useSubtitleOverlay } from '@/features/export/useSubtitleOverlay'
import { getFrameSize } from '@/features/export/videoFormat'
import { useIsScreenVisible } from '@/features/playback/usePlayback'
import type { FrameSource } from '@/features/scene/frameSource'
import { SceneCanvas } from '@/features/scene/SceneCanvas'

interface FramePreviewProps {
  composition: Composition
  aspect: ExportAspect
  frameSource: FrameSource
  /** Laid over the frame. */
  children?: ReactNode
}

/** The exact framing of an export, as large as fits into its parent. */
export function FramePreview({
  composition,
  aspect,
  frameSource,
  children,
}: FramePreviewProps): ReactElement {
  const { t } = useTranslation('export')
  const colors = useColors()
  const isVisible = useIsScreenVisible()
  const drawOverlay = useSubtitleOverlay(composition)
  const [area, setArea] = useState({ width: 0, height: 0 })
  const size = getFrameSize(aspect, 1080)
  const scale = Math.min(area.width / size.width, area.height / size.height)

  return (
    <View
      testID="preview-area"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      style={styles.area}
    >
      <View
        style={[
          styles.frame,
          { width: size.width * scale, height: size.height * scale },
        ]}
      >
        <SceneCanvas
          scene={composition.scene}
          frameSource={frameSource}
          grain={composition.grain}
          bloom={composition.bloom}
          isActive={isVisible}
          drawOverlay={drawOverlay}
          style={StyleSheet.absoluteFill}
        />
        <View
          accessible
          role="img"
          aria-label={t('preview', { aspect })}
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: colors.border },
          ]}
        />
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    position: 'absolute',
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
  },
  outline: { borderRadius: RADII.thumbnail, borderWidth: 1 },
})

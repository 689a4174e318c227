import type { SkCanvas, SkPicture } from '@shopify/react-native-skia'
import { useCallback, useEffect, useState } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'

import { useServices } from '@/services/ServicesContext'
import type { Graphics } from '@/services/system'

type DrawPicture = (canvas: SkCanvas) => void

function recordPicture({ skia }: Graphics, draw?: DrawPicture): SkPicture {
  const recorder = skia.PictureRecorder()
  try {
    const canvas = recorder.beginRecording()
    draw?.(canvas)
    return recorder.finishRecordingAsPicture()
  } finally {
    recorder.dispose()
  }
}

/**
 * Returns a shared value for a `Picture` element, and a function that records
 * its replacement on the JS thread without a React render.
 */
export function usePicture(): [
  SharedValue<SkPicture>,
  (draw?: DrawPicture) => void,
] {
  const { graphics } = useServices()
  const [emptyPicture] = useState(() => recordPicture(graphics))
  const picture = useSharedValue(emptyPicture)

  const replacePicture = useCallback(
    (draw?: DrawPicture) => {
      const nextPicture = recordPicture(graphics, draw)
      // The UI thread reads the value, so only it can dispose without a race.
      picture.modify(<Value extends SkPicture>(previousPicture: Value) => {
        'worklet'
        previousPicture.dispose()
        return nextPicture as Value
      })
    },
    [graphics, picture]
  )

  // The last frame holds megabytes of vertices; an empty picture holds none.
  useEffect(() => () => replacePicture(), [replacePicture])

  return [picture, replacePicture]
}

import { captureRef } from 'react-native-view-shot'

import { createFailure, createSuccess } from '@/domain/result'
import type { FileSystem } from '@/services/storage'
import type { ViewCapturer } from '@/services/system'

/** WebGL clears a canvas after compositing it, so a later capture would be blank. */
function preserveSkiaDrawingBuffers(): void {
  const createContext = CanvasKit.GetWebGLContext.bind(CanvasKit)
  CanvasKit.GetWebGLContext = (canvas, options) =>
    createContext(canvas, { ...options, preserveDrawingBuffer: 1 })
}

export function createWebViewCapturer(fileSystem: FileSystem): ViewCapturer {
  preserveSkiaDrawingBuffers()
  return {
    async captureView(view, { outputPath, format }) {
      try {
        const dataUri = await captureRef(view, { format, result: 'data-uri' })
        const bytes = await (await fetch(dataUri)).arrayBuffer()
        await fileSystem.writeFile(outputPath, new Uint8Array(bytes))
        return createSuccess(undefined)
      } catch (error) {
        return createFailure('storage_failed', String(error))
      }
    },
  }
}

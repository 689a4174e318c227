import { useEffect, useState } from 'react'

import { createRenderer, type Renderer } from '@/rendering'
import { useServices } from '@/services/ServicesContext'

import { getSceneFonts } from './sceneFonts'

/** Returns null until the fonts have loaded; disposed on unmount. */
export function useRenderer(
  onError: (error: unknown) => void
): Renderer | null {
  const services = useServices()
  const [renderer, setRenderer] = useState<Renderer | null>(null)

  useEffect(() => {
    let isMounted = true
    let createdRenderer: Renderer | undefined
    getSceneFonts(services)
      .then((fonts) => {
        if (!isMounted) return
        createdRenderer = createRenderer(services.graphics.skia, fonts)
        setRenderer(createdRenderer)
      })
      .catch(onError)
    return () => {
      isMounted = false
      createdRenderer?.dispose()
      setRenderer(null)
    }
  }, [services, onError])

  return renderer
}

import type { ViewState } from '@/domain/viewState'
import type { Camera } from '@/rendering/camera'

/** Every request to this origin is answered by the Node side, not the network. */
export const PAGE_ORIGIN = 'http://render.localhost'

export interface FrameRequest {
  /** From `RenderSession.addSound`. */
  soundId: string
  layerId?: string
  viewState: ViewState
  /** Omitted for the finished sculpture. */
  timeMs?: number
  /** Added to the director's yaw and pitch. */
  orbit?: Pick<Camera, 'yaw' | 'pitch'>
  /** Multiplies the director's zoom. */
  zoom?: number
  hasSubtitles?: boolean
  width: number
  height: number
}

/** The functions that the page exposes as `window.renderPage`. */
export interface RenderPage {
  /** Resolves to a base64 PNG of the frames, left to right in rows. */
  drawFrames(frames: FrameRequest[], maxRowWidth: number): Promise<string>
}

declare global {
  interface Window {
    renderPage: Promise<RenderPage>
  }
}

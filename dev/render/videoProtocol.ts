import type { Result } from '@/domain/result'
import type { ViewState } from '@/domain/viewState'
import type { VideoRequest } from '@/features/export/encodeVideo'

export interface VideoTask {
  /** `wavPaths` holds the sound, then its layer if there is one. */
  request: VideoRequest
  viewState: ViewState
  hasSubtitles: boolean
}

declare global {
  interface Window {
    renderVideo(task: VideoTask): Promise<Result>
  }
}

import { clamp } from '@/rendering/math'

export const MIN_DETAIL = 0.3
/** Skips every second frame of a 120 Hz display. */
const MIN_FRAME_INTERVAL_MS = 10
const LATE_FRAME_INTERVAL_MS = 24
/** Detail is stable while one frame in 26 is late. */
const DETAIL_DECREMENT = 0.05
const DETAIL_INCREMENT = 0.002
/** After this long without a request, the loop stops. */
export const IDLE_TIMEOUT_MS = 200

/** Draws one frame at `detail` in (0, 1]; returns true to request another. */
type DrawFrame = (detail: number) => boolean

export interface FrameLoop {
  /** Requests a frame from `drawFrame`, which replaces the previous one. */
  start(drawFrame: DrawFrame): void
  /** Requests before the next display frame are merged; ignored if stopped. */
  requestFrame(): void
  stop(): void
}

/**
 * Draws on demand, at most once per display frame. Detail drops while frames
 * run late, and a picture that stays still is drawn again in full detail.
 */
export function createFrameLoop(): FrameLoop {
  let drawFrame: DrawFrame | null = null
  let requestId: number | null = null
  let isRequested = false
  let detail = 1
  let previousDrawMs = -Infinity
  /** True if the loop has had a pending request ever since the last draw. */
  let isContinuous = false

  function runTick(nowMs: number): void {
    requestId = null
    const intervalMs = nowMs - previousDrawMs
    if (!isRequested) {
      isContinuous = false
      if (intervalMs >= IDLE_TIMEOUT_MS) {
        if (detail < 1) drawFrame?.(1)
        return
      }
    } else if (intervalMs >= MIN_FRAME_INTERVAL_MS) {
      if (isContinuous) {
        const isLate = intervalMs > LATE_FRAME_INTERVAL_MS
        const step = isLate ? -DETAIL_DECREMENT : DETAIL_INCREMENT
        detail = clamp(detail + step, MIN_DETAIL, 1)
      }
      isContinuous = true
      previousDrawMs = nowMs
      isRequested = false
      if (drawFrame?.(detail)) isRequested = true
    }
    scheduleTick()
  }

  function scheduleTick(): void {
    if (drawFrame) requestId ??= requestAnimationFrame(runTick)
  }

  function requestFrame(): void {
    isRequested = true
    scheduleTick()
  }

  return {
    requestFrame,
    start(newDrawFrame) {
      drawFrame = newDrawFrame
      requestFrame()
    },
    stop() {
      if (requestId !== null) cancelAnimationFrame(requestId)
      requestId = null
      drawFrame = null
      isContinuous = false
    },
  }
}

import type { ExportSettings } from '@/domain/exportJob'
import {
  type ExportOptions,
  getFrameSize,
  getRequiredByteCount,
} from '@/features/export/videoFormat'
import { i18n } from '@/i18n'
import { formatByteCount, formatDecimal, formatTime } from '@/i18n/format'
import type { Localization } from '@/services/system'

const MINUTE_MS = 60_000
/** An estimate is not precise enough to count single seconds. */
const REMAINING_STEP_SECONDS = 5

/** Formats as m:ss.t. */
export function formatTrimTime(timeMs: number): string {
  return i18n.t('export:trim.time', {
    time: formatTime(timeMs),
    tenths: Math.floor(timeMs / 100) % 10,
  })
}

export function formatLength(
  durationMs: number,
  localization: Localization
): string {
  if (durationMs >= MINUTE_MS) return formatTime(durationMs)
  const tenths = Math.floor(durationMs / 100)
  return i18n.t('export:seconds', {
    seconds: formatDecimal(
      tenths / 10,
      tenths % 10 === 0 ? 0 : 1,
      localization
    ),
  })
}

export function formatVideoSize({
  aspect,
  resolution,
}: ExportSettings): string {
  return i18n.t('export:size', { ...getFrameSize(aspect, resolution) })
}

/** Rounded up to the last digit shown, so that freeing this much is enough. */
export function formatRequiredSpace(
  options: ExportOptions,
  localization: Localization
): string {
  const byteCount = getRequiredByteCount(options)
  const step = byteCount < 1e9 ? 1e6 : 1e8
  return formatByteCount(Math.ceil(byteCount / step) * step, localization)
}

export function formatRemainingTime(remainingMs: number | null): string {
  if (remainingMs === null) return i18n.t('export:rendering.estimating')
  if (remainingMs >= MINUTE_MS) {
    return i18n.t('export:rendering.minutesLeft', {
      count: Math.round(remainingMs / MINUTE_MS),
    })
  }
  const stepCount = Math.max(
    1,
    Math.ceil(remainingMs / 1000 / REMAINING_STEP_SECONDS)
  )
  return i18n.t('export:rendering.secondsLeft', {
    count: stepCount * REMAINING_STEP_SECONDS,
  })
}

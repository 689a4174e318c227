import { isSameDay, isSameYear, subDays } from 'date-fns'
import prettyBytes from 'pretty-bytes'

import type { Speaker } from '@/domain/speaker'
import type { Localization } from '@/services/system'

import { i18n } from '.'

/** Formats as m:ss, rounded down to the second. */
export function formatTime(timeMs: number): string {
  const seconds = Math.floor(timeMs / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

export function formatByteCount(
  byteCount: number,
  { languageTag }: Localization
): string {
  return prettyBytes(byteCount, {
    locale: languageTag,
    maximumFractionDigits: byteCount < 1e7 || byteCount >= 1e9 ? 1 : 0,
  })
}

export function formatDecimal(
  value: number,
  fractionDigitCount: number,
  { languageTag }: Localization
): string {
  return value.toLocaleString(languageTag, {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  })
}

/** Formats a `fraction` in [0, 1], rounded down so that 100% means finished. */
export function formatPercent(
  fraction: number,
  { languageTag }: Localization
): string {
  return (Math.floor(fraction * 100) / 100).toLocaleString(languageTag, {
    style: 'percent',
  })
}

/** Formats `date` with less detail the further it is before `now`. */
export function formatRecentDate(
  date: Date,
  now: Date,
  { languageTag, uses24HourClock }: Localization
): string {
  if (isSameDay(date, now)) {
    const time = date.toLocaleTimeString(languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    })
    return i18n.t('today', { time })
  }
  if (isSameDay(date, subDays(now, 1))) return i18n.t('yesterday')
  return date.toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'short',
    year: isSameYear(date, now) ? undefined : 'numeric',
  })
}

export function formatSpeakerLabel(
  { label, index }: Pick<Speaker, 'label' | 'index'>,
  hasSpeech: boolean
): string {
  if (label !== null) return label
  return hasSpeech
    ? i18n.t('speakerLabel', { number: index + 1 })
    : i18n.t('sourceLabel')
}

import { describe, expect, it } from 'vitest'

import {
  formatByteCount,
  formatPercent,
  formatRecentDate,
  formatSpeakerLabel,
  formatTime,
} from './format'

const british = { languageTag: 'en-GB', uses24HourClock: true }
const german = { languageTag: 'de-DE', uses24HourClock: true }
const now = new Date(2027, 2, 10, 18, 0)

describe('formatTime', () => {
  it.each([
    [0, '0:00'],
    [42_999, '0:42'],
    [600_000, '10:00'],
  ])('formats %i ms as %s', (timeMs, expected) => {
    expect(formatTime(timeMs)).toBe(expected)
  })
})

describe('formatByteCount', () => {
  it('uses the decimal separator of the locale', () => {
    expect(formatByteCount(1_500_000, german)).toBe('1,5 MB')
  })

  it('omits the fraction of large megabyte counts', () => {
    expect(formatByteCount(212_300_000, british)).toBe('212 MB')
  })
})

describe('formatPercent', () => {
  it('stays under 100% until the fraction is 1', () => {
    expect(formatPercent(0.999, british)).toBe('99%')
  })
})

describe('formatRecentDate', () => {
  it.each([
    [new Date(2027, 2, 10, 14, 15), 'Today, 14:15'],
    [new Date(2027, 2, 9, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 5), '5 Jan'],
    [new Date(2026, 0, 5), '5 Jan 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatRecentDate(date, now, british)).toBe(expected)
  })
})

describe('formatSpeakerLabel', () => {
  it('numbers an unnamed speaker from 1', () => {
    expect(formatSpeakerLabel({ label: null, index: 1 }, true)).toBe(
      'Speaker 2'
    )
  })

  it('calls the speaker of music the source', () => {
    expect(formatSpeakerLabel({ label: null, index: 0 }, false)).toBe('Source')
  })
})

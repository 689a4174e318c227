export const MAX_TITLE_LENGTH = 120
export const MAX_SPEAKER_LABEL_LENGTH = 40

/** Returns `text` as one trimmed line of at most `maxLength` code points. */
export function normalizeName(text: string, maxLength: number): string {
  // eslint-disable-next-line no-control-regex -- NUL truncates an SQLite string.
  const line = text.replace(/[\s\u0000-\u001f]+/g, ' ').trim()
  return Array.from(line.normalize('NFC'))
    .slice(0, maxLength)
    .join('')
    .trimEnd()
}

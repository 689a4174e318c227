import { i18n } from '@/i18n'

import { MAX_TITLE_LENGTH, normalizeName } from '../library/userText'

/** Contains a letter, so that "Take 1.2" and "Call 10.01.2027" stay whole. */
const FILE_EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i

/** Returns `fileName` without its extension. */
export function getImportTitle(fileName: string): string {
  const stem = fileName.trim().replace(FILE_EXTENSION, '')
  return normalizeName(stem, MAX_TITLE_LENGTH) || i18n.t('titles:untitled')
}

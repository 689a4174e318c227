import { i18n } from '@/i18n'

import { normalizeName } from './userText'

/** 50 code points stay under the 255 bytes that a file name may have. */
const MAX_STEM_LENGTH = 50
/** Reserved by a file system, or significant in a `file://` URI. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g

/** Returns a safe name for a shared file, made from a sound's `title`. */
export function createShareFileName(title: string, extension: string): string {
  const text = title.replace(RESERVED_CHARACTERS, ' ').replace(/^[.\s]+/, '')
  const stem = normalizeName(text, MAX_STEM_LENGTH) || i18n.t('appName')
  return `${stem}.${extension}`
}

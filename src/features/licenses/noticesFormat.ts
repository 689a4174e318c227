import type catalog from '@/i18n/locales/en/licenses.json'

/** For `BundledAssets`; `npm run generate:notices` writes the file. */
export const NOTICES_PATH = 'notices.json'

/** In display order. */
export const NOTICE_CATEGORIES = [
  'model',
  'example',
  'font',
  'native',
  'package',
] as const
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number]

export interface Notice {
  category: NoticeCategory
  name: string
  /** An SPDX expression, where one exists. */
  license: string
  /** Absent if the license text names the holder. */
  copyright?: string
  descriptionKey?: keyof (typeof catalog)['descriptions']
  /** An index into `Notices.texts`. */
  textIndex: number
}

export interface Notices {
  notices: Notice[]
  /** Each distinct license text once, as its paragraphs. */
  texts: string[][]
}

import 'i18next'

import type { englishCatalog } from './resources'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishCatalog
  }
}

import 'i18next'

import type { englishCatalogue } from './resources'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishCatalogue
  }
}

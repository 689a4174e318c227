import { createInstance } from 'i18next'

import { englishCatalog } from './resources'

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishCatalog },
  initAsync: false,
  // Values are shown in Text components and on canvases, never as HTML.
  interpolation: { escapeValue: false },
})

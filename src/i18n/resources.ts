import capture from './locales/en/capture.json'
import common from './locales/en/common.json'
import exportTexts from './locales/en/export.json'
import importTexts from './locales/en/import.json'
import library from './locales/en/library.json'
import licenses from './locales/en/licenses.json'
import processing from './locales/en/processing.json'
import scene from './locales/en/scene.json'
import settings from './locales/en/settings.json'
import titles from './locales/en/titles.json'
import transcript from './locales/en/transcript.json'
import viewer from './locales/en/viewer.json'
import voices from './locales/en/voices.json'

export const englishCatalog = {
  capture,
  common,
  export: exportTexts,
  import: importTexts,
  library,
  licenses,
  processing,
  scene,
  settings,
  titles,
  transcript,
  viewer,
  voices,
}

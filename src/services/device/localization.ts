import { getLocales, uses24HourClock } from 'react-native-localize'

import type { Localization } from '../system'

export const localization: Localization = {
  languageTag: getLocales()[0].languageTag,
  uses24HourClock: uses24HourClock(),
}

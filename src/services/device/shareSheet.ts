import Share from 'react-native-share'

import type { ShareSheet } from '../system'
import { convertPathToUri } from './fileUri'

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    })
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false })
  },
}

import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker'
import { createMediaFiles } from 'phonolith-media'
import { Linking, Platform } from 'react-native'

import { createFailure, createSuccess } from '@/domain/result'

import { createQueuedEmitter } from '../queuedEmitter'
import type { ExternalFile, ExternalFiles } from '../system'
import { fileSystem } from './fileSystem'
import { convertToPath } from './fileUri'
import { removeAbandonedCopies, watchSharedInbox } from './sharedInbox'

/** On iOS, every picked or shared file is a copy in one of these directories. */
const SYSTEM_COPY_PATTERN = /\/(tmp|Documents\/Inbox)\//

/** The last entries are what providers call a file with an unknown extension. */
const PICKER_TYPES =
  Platform.OS === 'ios'
    ? [types.audio, types.video, 'public.data']
    : [types.audio, types.video, 'application/ogg', 'application/octet-stream']

async function describeFile(uri: string): Promise<ExternalFile> {
  return { uri, name: await createMediaFiles().getDisplayName(uri) }
}

/** Both native projects deliver a shared file as a link to its URI. */
export function createExternalFiles(): ExternalFiles {
  const sharedFiles = createQueuedEmitter<ExternalFile>()

  async function receiveUri(uri: string | null | undefined): Promise<void> {
    if (uri) sharedFiles.emit(await describeFile(uri))
  }

  void Linking.getInitialURL().then(receiveUri)
  Linking.addEventListener('url', ({ url }) => void receiveUri(url))
  if (Platform.OS === 'ios') {
    watchSharedInbox((uri) => void receiveUri(uri))
    Linking.getInitialURL().then(removeAbandonedCopies).catch(console.warn)
  }

  return {
    async pickFile() {
      try {
        const [{ uri }] = await pick({ type: PICKER_TYPES })
        return createSuccess(await describeFile(uri))
      } catch (error) {
        const isDismissed =
          isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
        return createFailure(
          isDismissed ? 'cancelled' : 'unreadable_file',
          String(error)
        )
      }
    },
    subscribeToSharedFiles: sharedFiles.subscribe,
    async releaseFile({ uri }) {
      if (Platform.OS === 'ios' && SYSTEM_COPY_PATTERN.test(uri)) {
        await fileSystem.removePath(convertToPath(uri))
      }
    },
  }
}

import {
  DocumentDirectoryPath,
  exists,
  pathForGroup,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs'

import { appLifecycle } from './appLifecycle'
import { fileSystem } from './fileSystem'
import { convertPathToUri, convertToPath } from './fileUri'

/** ios/ShareExtension/SharedInbox.swift writes `Inbox/<time in ms>/<file name>`. */
const APP_GROUP = 'group.app.phonolith'
const INBOX_NAME = 'Inbox'

async function listNames(directory: string): Promise<string[]> {
  if (!(await exists(directory))) return []
  const entries = await fileSystem.listDirectory(directory)
  return entries.map(({ name }) => name).sort()
}

/** A file leaves the inbox first, so one that crashes the app is not retried. */
async function takeFiles(onFile: (uri: string) => void): Promise<void> {
  const inboxDirectory = `${await pathForGroup(APP_GROUP)}/${INBOX_NAME}`
  for (const entryName of await listNames(inboxDirectory)) {
    // This constant ends with a slash on iOS.
    const directory = `${TemporaryDirectoryPath}${entryName}`
    await fileSystem.moveFile(`${inboxDirectory}/${entryName}`, directory)
    for (const name of await listNames(directory)) {
      onFile(convertPathToUri(`${directory}/${name}`))
    }
  }
}

/** Reports the files of the iOS share extension, oldest first, as temporary copies. */
export function watchSharedInbox(onFile: (uri: string) => void): void {
  let lastCheck = Promise.resolve()
  function checkInbox(): void {
    lastCheck = lastCheck.then(() => takeFiles(onFile)).catch(console.warn)
  }
  checkInbox()
  appLifecycle.subscribeToForeground((isInForeground) => {
    if (isInForeground) checkInbox()
  })
}

/**
 * iOS never removes the copy that "Open in Phonolith" makes, so one remains if
 * the app is killed during its import.
 */
export async function removeAbandonedCopies(
  launchUri: string | null | undefined
): Promise<void> {
  const directory = `${DocumentDirectoryPath}/Inbox`
  // A name from the file system and one from a URL can differ in Unicode form.
  const launchPath = convertToPath(launchUri ?? '').normalize()
  for (const name of await listNames(directory)) {
    if (!launchPath.endsWith(`/${name.normalize()}`)) {
      await fileSystem.removePath(`${directory}/${name}`)
    }
  }
}

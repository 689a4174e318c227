import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { beforeEach, expect, test, vi } from 'vitest'

import { createNodeFileSystem } from '../../../dev/node/fileSystem'
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory'
import { removeAbandonedCopies, watchSharedInbox } from './sharedInbox'

const device = vi.hoisted(() => ({
  root: '',
  fileSystem: {},
  setForeground: vi.fn<(isInForeground: boolean) => void>(),
}))

vi.mock('@dr.pogodin/react-native-fs', () => ({
  get DocumentDirectoryPath() {
    return `${device.root}/Documents`
  },
  get TemporaryDirectoryPath() {
    return `${device.root}/tmp/`
  },
  exists: async (path: string) => existsSync(path),
  pathForGroup: async () => `${device.root}/group`,
}))
vi.mock('./fileSystem', () => ({
  get fileSystem() {
    return device.fileSystem
  },
}))
vi.mock('./appLifecycle', () => ({
  appLifecycle: {
    subscribeToForeground(listener: typeof device.setForeground) {
      device.setForeground = listener
    },
  },
}))

beforeEach(async () => {
  device.root = await createTemporaryDirectory()
  device.fileSystem = await createNodeFileSystem(device.root)
  await mkdir(`${device.root}/tmp`)
})

async function addFile(relativePath: string, content = '') {
  const path = `${device.root}/${relativePath}`
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, content)
  return path
}

function watchPaths() {
  const paths: string[] = []
  watchSharedInbox((uri) => paths.push(fileURLToPath(uri)))
  return paths
}

test('a file shared before launch moves to the temporary directory', async () => {
  await addFile('group/Inbox/1000/a #1 100% 🎵.m4a')
  const paths = watchPaths()
  await expect
    .poll(() => paths)
    .toEqual([`${device.root}/tmp/1000/a #1 100% 🎵.m4a`])
  expect(await readdir(`${device.root}/group/Inbox`)).toEqual([])
})

test('files with the same name all arrive, oldest first', async () => {
  await addFile('group/Inbox/2000/memo.m4a', 'second')
  await addFile('group/Inbox/1000/memo.m4a', 'first')
  const paths = watchPaths()
  await expect
    .poll(() => Promise.all(paths.map((path) => readFile(path, 'utf8'))))
    .toEqual(['first', 'second'])
})

test('returning to the foreground reports only the new file', async () => {
  await addFile('group/Inbox/1000/a.m4a')
  const paths = watchPaths()
  await expect.poll(() => paths).toHaveLength(1)
  await addFile('group/Inbox/2000/b.mov')
  device.setForeground(true)
  await expect
    .poll(() => paths.slice(1))
    .toEqual([`${device.root}/tmp/2000/b.mov`])
})

test('every copy is removed except the one that launched the app', async () => {
  await addFile('Documents/Inbox/abandoned.mov')
  const launchPath = await addFile('Documents/Inbox/é #1.mp3')
  await removeAbandonedCopies(pathToFileURL(launchPath.normalize('NFD')).href)
  expect(await readdir(`${device.root}/Documents/Inbox`)).toEqual(['é #1.mp3'])
})

import { beforeEach, expect, test, vi } from 'vitest'

import { createExternalFiles } from './externalFiles'

const { pick, removePath } = vi.hoisted(() => ({
  pick: vi.fn(),
  removePath: vi.fn(),
}))

vi.mock('./fileSystem', () => ({ fileSystem: { removePath } }))
vi.mock('./sharedInbox', () => ({
  removeAbandonedCopies: async () => {},
  watchSharedInbox: () => {},
}))
vi.mock('@react-native-documents/picker', () => ({
  pick,
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}))
vi.mock('phonolith-media', () => ({
  createMediaFiles: () => ({ getDisplayName: async () => 'a #1.mp3' }),
}))
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Linking: {
    getInitialURL: async () => 'file:///app/Documents/Inbox/a%20%231.mp3',
    addEventListener: () => {},
  },
}))

const SHARED_FILE = {
  uri: 'file:///app/Documents/Inbox/a%20%231.mp3',
  name: 'a #1.mp3',
}

beforeEach(() => void vi.resetAllMocks())

test('a file shared at launch reaches only the first subscriber, however late', async () => {
  const externalFiles = createExternalFiles()
  await new Promise((resolve) => setTimeout(resolve))
  const listener = vi.fn()
  externalFiles.subscribeToSharedFiles(listener)()
  externalFiles.subscribeToSharedFiles(listener)
  expect(listener.mock.calls).toEqual([[SHARED_FILE]])
})

test('a dismissed picker resolves to cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })
  expect(await createExternalFiles().pickFile()).toMatchObject({
    errorCode: 'cancelled',
  })
})

test("releaseFile removes the system's copy", async () => {
  await createExternalFiles().releaseFile(SHARED_FILE)
  expect(removePath.mock.calls).toEqual([['/app/Documents/Inbox/a #1.mp3']])
})

test('releaseFile keeps a file that is not a copy', async () => {
  await createExternalFiles().releaseFile({
    uri: 'file:///iCloud/Documents/a.mp3',
    name: 'a.mp3',
  })
  expect(removePath).not.toHaveBeenCalled()
})

import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { WebSocket } from 'ws'

import { startTestServer } from '../../../test/support/previewServices'
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory'
import { SERVICE_SOCKET_PATH } from '../protocol'
import { createRemoteApi } from './remoteApi'

function openSocket(url: string, library: string, origin = url) {
  return once(
    new WebSocket(`${url}${SERVICE_SOCKET_PATH}?library=${library}`, {
      origin,
    }),
    'open'
  )
}

test('serves the page to its own origin', async () => {
  const url = await startTestServer()
  expect(
    (await fetch(`${url}/app.html`, { headers: { origin: url } })).status
  ).toBe(200)
})

test('refuses a request from another origin', async () => {
  const response = await fetch(`${await startTestServer()}/app.html`, {
    headers: { origin: 'http://other.invalid' },
  })
  expect(response.status).toBe(403)
})

test('refuses a socket from another origin', async () => {
  await expect(
    openSocket(await startTestServer(), 'default', 'http://other.invalid')
  ).rejects.toThrow('401')
})

test('refuses a library name that is a path', async () => {
  await expect(
    openSocket(await startTestServer(), '../outside')
  ).rejects.toThrow('401')
})

test('keeps a path with ".." inside the library', async () => {
  const directory = await createTemporaryDirectory()
  const api = await createRemoteApi(
    join(directory, 'default'),
    new AbortController().signal
  )

  await api.writeFile('/library/../../file', Uint8Array.of(1))

  expect(existsSync(join(directory, 'default/file'))).toBe(true)
})

import { onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'

import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/fakeServices'
import { connectToServer } from '../../dev/preview/browser/remoteConnection'
import { createRemoteServices } from '../../dev/preview/browser/remoteServices'
import { startPreviewServer } from '../../dev/preview/server/previewServer'
import { createTemporaryDirectory } from './temporaryDirectory'

/** Starts a preview server without a bundle, until the test finishes. Returns its URL. */
export async function startTestServer(): Promise<string> {
  const server = await startPreviewServer({
    port: 0,
    dataDirectory: await createTemporaryDirectory(),
    serveBundle: (_request, _response, next) => next(),
  })
  onTestFinished(server.close)
  return server.url
}

/** The page's forwarded services, run in Node against a real server. */
export async function createPreviewServices(): Promise<FakeServices> {
  // Node 20 has no global WebSocket.
  vi.stubGlobal('WebSocket', WebSocket)
  const call = await connectToServer(await startTestServer(), 'default')
  return createFakeServices(createRemoteServices(call))
}

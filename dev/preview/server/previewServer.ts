import { once } from 'node:events'
import { rm } from 'node:fs/promises'
import { createServer, type IncomingMessage } from 'node:http'
import { createRequire } from 'node:module'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'

import express, { type Express, type RequestHandler } from 'express'
import { type WebSocket, WebSocketServer } from 'ws'

import { BUNDLED_ASSET_DIRECTORY, PROJECT_ROOT } from '../../node/projectPaths'
import {
  LIBRARY_FILES_PATH,
  SERVICE_SOCKET_PATH,
  TEMPORARY_LIBRARY_PREFIX,
} from '../protocol'
import { createRemoteApi } from './remoteApi'
import { serveRemoteApi } from './serviceConnection'

const LIBRARY_NAME_PATTERN = /^[\w-]{1,80}$/
const PACKAGE_FILES = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql-wasm.wasm': 'sql.js/dist/sql-wasm.wasm',
  'Lucide.ttf': '@react-native-vector-icons/lucide/fonts/Lucide.ttf',
}

export interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number
  /** Holds one directory per library. */
  dataDirectory: string
  /** Serves the JavaScript bundle and its images. */
  serveBundle: RequestHandler
}

export interface PreviewServer {
  url: string
  close(): Promise<void>
}

/** The `Host` check stops DNS rebinding; the other two stop other sites' pages. */
function isSameOrigin({ headers }: IncomingMessage): boolean {
  const isTopLevelNavigation = headers['sec-fetch-dest'] === 'document'
  return (
    /^(localhost|127\.0\.0\.1):\d+$/.test(headers.host ?? '') &&
    [undefined, `http://${headers.host}`].includes(headers.origin) &&
    (isTopLevelNavigation ||
      [undefined, 'same-origin'].includes(headers['sec-fetch-site']))
  )
}

function getLibraryName(request: IncomingMessage): string {
  return (
    new URL(request.url ?? '', 'http://localhost').searchParams.get(
      'library'
    ) ?? ''
  )
}

function createRouter({
  dataDirectory,
  serveBundle,
}: PreviewServerOptions): Express {
  const router = express()
  router.use((request, response, next) =>
    isSameOrigin(request) ? next() : response.sendStatus(403)
  )
  router.use(express.static(join(PROJECT_ROOT, 'dev/public')))
  router.use('/fonts', express.static(join(BUNDLED_ASSET_DIRECTORY, 'fonts')))
  router.use(LIBRARY_FILES_PATH, express.static(dataDirectory))
  for (const [name, specifier] of Object.entries(PACKAGE_FILES)) {
    const path = createRequire(import.meta.url).resolve(specifier)
    router.get(`/packages/${name}`, (_request, response) =>
      response.sendFile(path, { dotfiles: 'allow' })
    )
  }
  router.use(serveBundle)
  return router
}

function openLibrary(
  socket: WebSocket,
  dataDirectory: string,
  libraryName: string
): void {
  const libraryDirectory = join(dataDirectory, libraryName)
  const closeController = new AbortController()
  serveRemoteApi(
    socket,
    createRemoteApi(libraryDirectory, closeController.signal)
  )
  socket.on('close', () => {
    closeController.abort()
    if (libraryName.startsWith(TEMPORARY_LIBRARY_PREFIX)) {
      rm(libraryDirectory, {
        recursive: true,
        force: true,
        maxRetries: 3,
      }).catch(console.error)
    }
  })
}

/** Serves the preview and its services on the loopback interface only. */
export async function startPreviewServer(
  options: PreviewServerOptions
): Promise<PreviewServer> {
  const server = createServer(createRouter(options)).listen(
    options.port,
    '127.0.0.1'
  )
  await once(server, 'listening')

  const socketServer = new WebSocketServer({
    server,
    path: SERVICE_SOCKET_PATH,
    verifyClient: ({ req: request }: { req: IncomingMessage }) =>
      isSameOrigin(request) &&
      LIBRARY_NAME_PATTERN.test(getLibraryName(request)),
  })
  socketServer.on('connection', (socket, request) =>
    openLibrary(socket, options.dataDirectory, getLibraryName(request))
  )

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close() {
      socketServer.clients.forEach((socket) => socket.terminate())
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}

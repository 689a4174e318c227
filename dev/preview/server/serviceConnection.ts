import { decode, encode } from '@msgpack/msgpack'
import type { WebSocket } from 'ws'

import type { PageMessage, RemoteApi, ServerMessage } from '../protocol'

type Handler = (...parameters: unknown[]) => Promise<unknown>

/** Answers the calls of one page. Closing `socket` aborts its running calls. */
export function serveRemoteApi(
  socket: WebSocket,
  pendingApi: Promise<RemoteApi>
): void {
  const runningCalls = new Map<number, AbortController>()

  function sendMessage(message: ServerMessage): void {
    socket.send(encode(message, { ignoreUndefined: true }))
  }

  async function handleMessage(message: PageMessage): Promise<void> {
    const { callId } = message
    if (message.type === 'abort') return runningCalls.get(callId)?.abort()

    const controller = new AbortController()
    runningCalls.set(callId, controller)
    try {
      const handler = (await pendingApi)[message.method] as Handler
      const value = await handler(...message.parameters, {
        signal: controller.signal,
        onProgress: (fraction: number) =>
          sendMessage({ type: 'progress', callId, fraction }),
      })
      sendMessage({ type: 'return', callId, value })
    } catch (error) {
      sendMessage({ type: 'throw', callId, message: String(error) })
    } finally {
      runningCalls.delete(callId)
    }
  }

  socket.on(
    'message',
    (data: Buffer) => void handleMessage(decode(data) as PageMessage)
  )
  socket.on('close', () =>
    runningCalls.forEach((controller) => controller.abort())
  )
}

import { decode, encode } from '@msgpack/msgpack'

import type { TaskOptions } from '@/services/task'

import {
  type PageMessage,
  type RemoteApi,
  type RemoteMethod,
  SERVICE_SOCKET_PATH,
  type ServerMessage,
} from '../protocol'

export type CallRemote = <Method extends RemoteMethod>(
  method: Method,
  parameters: Parameters<RemoteApi[Method]>,
  options?: TaskOptions
) => Promise<Awaited<ReturnType<RemoteApi[Method]>>>

interface PendingCall extends TaskOptions {
  resolve(value: unknown): void
  reject(error: Error): void
}

const CLOSED_MESSAGE = 'The connection to the preview server is closed'

export async function connectToServer(
  serverUrl: string,
  libraryName: string
): Promise<CallRemote> {
  const query = new URLSearchParams({ library: libraryName })
  const socket = new WebSocket(`${serverUrl}${SERVICE_SOCKET_PATH}?${query}`)
  socket.binaryType = 'arraybuffer'
  await new Promise((resolve, reject) => {
    socket.onopen = resolve
    socket.onerror = () =>
      reject(new Error(`The preview server refused library "${libraryName}"`))
  })

  const pendingCalls = new Map<number, PendingCall>()
  let nextCallId = 0

  function sendMessage(message: PageMessage): void {
    socket.send(encode(message, { ignoreUndefined: true }))
  }

  socket.onclose = () =>
    pendingCalls.forEach((call) => call.reject(new Error(CLOSED_MESSAGE)))
  socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
    const message = decode(data) as ServerMessage
    const call = pendingCalls.get(message.callId)
    if (message.type === 'progress') return call?.onProgress?.(message.fraction)
    pendingCalls.delete(message.callId)
    if (message.type === 'throw')
      return call?.reject(new Error(message.message))
    // Decoded bytes are a view into the message; callers expect offset 0.
    call?.resolve(
      message.value instanceof Uint8Array
        ? message.value.slice()
        : message.value
    )
  }

  return (method, parameters, options = {}) =>
    new Promise((resolve, reject) => {
      if (socket.readyState !== WebSocket.OPEN) throw new Error(CLOSED_MESSAGE)
      const callId = nextCallId++
      pendingCalls.set(callId, { ...options, resolve, reject })
      sendMessage({ type: 'call', callId, method, parameters })
      const abortCall = (): void => sendMessage({ type: 'abort', callId })
      if (options.signal?.aborted) abortCall()
      options.signal?.addEventListener('abort', abortCall)
    })
}
